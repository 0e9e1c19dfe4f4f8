export const weatherScreens = [];
