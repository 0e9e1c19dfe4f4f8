export const newsScreens = [];
