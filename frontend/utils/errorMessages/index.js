// The driver's words for each error code of the API. A message is a string or a function of the
// error's details.
import { ACCOUNT_MESSAGES } from "./accounts";
import { COMMON_MESSAGES } from "./common";
import { CONVERSATION_MESSAGES } from "./conversations";
import { FRIEND_MESSAGES } from "./friends";
import { LOCATION_MESSAGES } from "./locations";
import { MODERATION_MESSAGES } from "./moderation";
import { POST_MESSAGES } from "./posts";
import { SERVICE_MESSAGES } from "./services";
import { TRIP_MESSAGES } from "./trips";

const MESSAGES = {
	...ACCOUNT_MESSAGES,
	...COMMON_MESSAGES,
	...CONVERSATION_MESSAGES,
	...FRIEND_MESSAGES,
	...LOCATION_MESSAGES,
	...MODERATION_MESSAGES,
	...POST_MESSAGES,
	...SERVICE_MESSAGES,
	...TRIP_MESSAGES,
};

export const describeError = (error) => {
	const message = MESSAGES[error.code] ?? MESSAGES.internal_error;
	return typeof message === "function" ? message(error.details) : message;
};
