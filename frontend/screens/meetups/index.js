export const meetupScreens = [];
