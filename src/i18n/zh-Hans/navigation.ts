import type { navigation as english } from '../en/navigation';

export const navigation: typeof english = {
  Chats: '对话',
  Characters: '角色',
  Images: '图片',
  Settings: '设置',
};
