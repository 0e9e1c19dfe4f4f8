export const FRIEND_MESSAGES = {};
