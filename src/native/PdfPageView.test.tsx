import { fireEvent, render, screen } from '@testing-library/react-native';

import { dataDirectory } from '../../test/native/mocks';
import { PdfPageView } from './PdfPageView';

test('gives the native view an absolute path and a page index from 0', () => {
  render(<PdfPageView path="documents/1.pdf" pageNumber={3} onError={jest.fn()} />);

  expect(screen.root.props).toMatchObject({ source: `${dataDirectory}/documents/1.pdf`, page: 2 });
});

test('reports the message of a native error', () => {
  const onError = jest.fn();
  render(<PdfPageView path="documents/1.pdf" pageNumber={3} onError={onError} />);

  fireEvent(screen.root, 'pdfError', { nativeEvent: { message: 'Failed to open page' } });

  expect(onError).toHaveBeenCalledWith('Failed to open page');
});
