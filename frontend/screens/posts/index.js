export const postScreens = [];
