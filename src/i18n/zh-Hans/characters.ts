import type { characters as english } from '../en/characters';

export const characters: typeof english = { defaultUserName: '用户' };
