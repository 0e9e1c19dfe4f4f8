export const pointScreens = [];
