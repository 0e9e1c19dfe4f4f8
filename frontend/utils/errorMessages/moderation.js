export const MODERATION_MESSAGES = {};
