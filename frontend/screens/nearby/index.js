export const nearbyScreens = [];
