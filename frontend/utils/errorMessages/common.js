import { formatCount } from "../format";

export const formatRetryDelay = ({ retryAfterSeconds }) =>
	formatCount(Math.ceil(retryAfterSeconds / 60), "minute");

export const COMMON_MESSAGES = {
	unreachable: "Can’t reach Haulpost. Check your signal and try again.",
	timeout: "That took too long. Check your signal and try again.",
	internal_error: "Something went wrong on our end. Try again in a moment.",
	database_unavailable: "Haulpost is down for a moment. Try again shortly.",
	invalid_input: "Something in there doesn’t look right. Check it and try again.",
	idempotency_key_reused: "Your earlier try was saved after all. Go back to see it.",
	not_found: "This is no longer available.",
	request_too_large: "That’s too large to send.",
	rate_limited: (details) => `Too many tries. Try again in ${formatRetryDelay(details)}.`,
	verification_required: "Verify your license first. It keeps every driver here real.",
	moderator_required: "Only moderators can do that.",
};
