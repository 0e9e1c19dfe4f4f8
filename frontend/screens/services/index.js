export const serviceScreens = [];
