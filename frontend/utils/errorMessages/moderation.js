export const MODERATION_MESSAGES = {
	already_decided: "This was already handled.",
	cannot_suspend_moderator: "Moderators can’t be suspended from the app.",
	duplicate_feed_url: "Another source already uses this address.",
};
