import { screen, type userEvent } from '@testing-library/react-native';

export type User = ReturnType<typeof userEvent.setup>;

export async function pressButton(user: User, name: string | RegExp): Promise<void> {
  await user.press(await screen.findByRole('button', { name }));
}

/** Replaces the text of the field with the accessible name `label`. */
export async function fillField(user: User, label: string, text: string): Promise<void> {
  await user.paste(await screen.findByLabelText(label), text);
}

export async function openTab(user: User, name: string): Promise<void> {
  await user.press(await screen.findByRole('tab', { name }));
}
