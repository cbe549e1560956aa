import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { renderComponent } from '../../../test/support/renderComponent';
import { AppError } from '../../core';
import { Button } from '../buttons/Button';
import { Text } from '../primitives/Text';
import { Banner } from './Banner';
import { ErrorBanner } from './ErrorBanner';
import { ErrorBoundary } from './ErrorBoundary';
import { QueryStatus } from './QueryView';
import { useSnackbar } from './Snackbar';

const error = new AppError('storage_full', 'write failed with ENOSPC');

describe('Banner with VoiceOver', () => {
  const announceText = jest.spyOn(AccessibilityInfo, 'announceForAccessibilityWithOptions');
  beforeEach(() => announceText.mockClear());

  test('announces each new title', () => {
    renderComponent(<Banner title="Testing" />);

    screen.rerender(<Banner title="Connected" />);

    expect(announceText.mock.calls.map(([text]) => text)).toEqual(['Testing', 'Connected']);
  });

  test('announces nothing when it is silent', () => {
    renderComponent(<Banner title="Connection lost" silent />);

    expect(announceText).not.toHaveBeenCalled();
  });
});

test('ErrorBanner shows the technical cause under Details', async () => {
  const { user } = renderComponent(<ErrorBanner error={error} />);

  await user.press(screen.getByRole('button', { name: 'Details' }));

  expect(screen.getByText('write failed with ENOSPC')).toBeOnTheScreen();
});

test('QueryStatus refetches a failed query on Retry', async () => {
  const refetch = jest.fn();
  const { user } = renderComponent(<QueryStatus query={{ error, refetch }} />);

  await user.press(screen.getByRole('button', { name: 'Retry' }));

  expect(refetch).toHaveBeenCalledTimes(1);
});

test('showError shows the translation of the error', async () => {
  function SaveButton() {
    const { showError } = useSnackbar();
    return <Button label="Save" onPress={() => showError(error)} />;
  }
  const { user } = renderComponent(<SaveButton />);

  await user.press(screen.getByRole('button', { name: 'Save' }));

  expect(screen.getByText('This phone is full')).toBeOnTheScreen();
});

test('ErrorBoundary renders its children again on Retry', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  let shouldThrow = true;
  function Content() {
    if (shouldThrow) throw error;
    return <Text>Chats</Text>;
  }
  const { user } = renderComponent(
    <ErrorBoundary>
      <Content />
    </ErrorBoundary>
  );
  shouldThrow = false;

  await user.press(screen.getByRole('button', { name: 'Retry' }));

  expect(screen.getByText('Chats')).toBeOnTheScreen();
});
