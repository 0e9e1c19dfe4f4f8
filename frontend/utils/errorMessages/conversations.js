export const CONVERSATION_MESSAGES = {};
