export const LOCATION_MESSAGES = {};
