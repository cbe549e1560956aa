import { openTab, pressButton, type User } from './userActions';

export async function openProviders(user: User): Promise<void> {
  await openTab(user, 'Settings');
  await pressButton(user, 'Providers');
}

/** Opens the editor of the provider that `seedProvider` stores. */
export async function openSeededProvider(user: User): Promise<void> {
  await openProviders(user);
  await pressButton(user, 'Demo provider');
}
