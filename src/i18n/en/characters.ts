export const characters = { defaultUserName: 'User' };
