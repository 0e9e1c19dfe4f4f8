export const ChatsButton = () => null;
