export const navigation = {
  Chats: 'Chats',
  Characters: 'Characters',
  Images: 'Images',
  Settings: 'Settings',
};
