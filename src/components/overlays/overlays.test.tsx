import { act, screen, waitFor } from '@testing-library/react-native';
import { useState } from 'react';
import { BackHandler } from 'react-native';

import { renderComponent } from '../../../test/support/renderComponent';
import { AppError } from '../../core';
import { Button } from '../buttons/Button';
import { BottomSheet } from './BottomSheet';
import { TextEditorSheet } from './TextEditorSheet';
import { TextPromptDialog } from './TextPromptDialog';

function SheetWithDialog() {
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const [isDialogVisible, setIsDialogVisible] = useState(false);
  return (
    <>
      <Button label="More" onPress={() => setIsSheetVisible(true)} />
      <TextPromptDialog
        visible={isDialogVisible}
        onClose={() => setIsDialogVisible(false)}
        title="Rename chat"
        label="Title"
        onSubmit={jest.fn()}
      />
      <BottomSheet
        visible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
        title="Chat actions"
      >
        <Button label="Rename" onPress={() => setIsDialogVisible(true)} />
      </BottomSheet>
    </>
  );
}

async function openSheet() {
  const { user } = renderComponent(<SheetWithDialog />);
  await user.press(screen.getByRole('button', { name: 'More' }));
  return { user };
}

test('exposes only the top overlay to screen readers', async () => {
  const { user } = await openSheet();

  await user.press(screen.getByRole('button', { name: 'Rename' }));

  expect(screen.getByRole('heading')).toHaveTextContent('Rename chat');
  expect(screen.queryByRole('button', { name: 'More' })).toBeNull();
});

test('closes only the top overlay on Android Back', async () => {
  const addEventListener = jest.spyOn(BackHandler, 'addEventListener');
  const { user } = await openSheet();
  await user.press(screen.getByRole('button', { name: 'Rename' }));

  act(() => void addEventListener.mock.lastCall?.[1]({ type: 'hardwareBackPress', timeStamp: 0 }));

  expect(screen.getByRole('heading')).toHaveTextContent('Chat actions');
});

test('unmounts the content of a closed sheet', async () => {
  const { user } = await openSheet();

  await user.press(screen.getByRole('button', { name: 'Close' }));

  await waitFor(() =>
    expect(
      screen.queryByText('Chat actions', { includeHiddenElements: true })
    ).not.toBeOnTheScreen()
  );
});

test('does not call onClose when the caller hides the sheet', () => {
  const sheetProps = { title: 'Chat actions', onClose: jest.fn(), children: null };
  renderComponent(<BottomSheet visible {...sheetProps} />);

  screen.rerender(<BottomSheet visible={false} {...sheetProps} />);

  expect(sheetProps.onClose).not.toHaveBeenCalled();
});

test('keeps the typed text and shows the error when a prompt fails to save', async () => {
  const onSubmit = () => Promise.reject(new AppError('storage_full', 'ENOSPC'));
  const { user } = renderComponent(
    <TextPromptDialog
      visible
      onClose={jest.fn()}
      title="Rename"
      label="Title"
      onSubmit={onSubmit}
    />
  );

  await user.type(screen.getByLabelText('Title'), 'Porto', { submitEditing: true });

  expect(await screen.findByRole('alert')).toHaveTextContent('Free up some space, then try again.');
  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Porto');
});

test('asks before closing a text editor with changes', async () => {
  const onClose = jest.fn();
  const { user } = renderComponent(
    <TextEditorSheet
      visible
      onClose={onClose}
      title="System prompt"
      value="Be brief."
      onSubmit={jest.fn()}
    />
  );
  await user.paste(screen.getByDisplayValue('Be brief.'), 'Be thorough.');

  await user.press(screen.getByRole('button', { name: 'Close' }));

  expect(screen.getByRole('heading')).toHaveTextContent('Discard changes?');
  expect(onClose).not.toHaveBeenCalled();
});
