export const conversationScreens = [];
