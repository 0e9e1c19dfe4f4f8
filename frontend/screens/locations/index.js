export const locationScreens = [];
