import { formatCount } from "../format";

const SECONDS_PER_DAY = 86_400;

export const FRIEND_MESSAGES = {
	verification_already_submitted: "We already have your license photo.",
	verification_already_decided: ({ status }) =>
		`Another moderator already ${status} this one.`,
	driver_not_verified: "This driver isn’t verified yet, so they can’t have friends here.",
	friend_request_too_soon: ({ retryAfterSeconds }) =>
		`You asked recently. You can ask again in ${formatCount(Math.ceil(retryAfterSeconds / SECONDS_PER_DAY), "day")}.`,
	not_a_friend: "That only works with drivers who are your friends.",
	position_moved_too_fast:
		"Your position jumped farther than a truck can drive. To keep drivers safe, Nearby will be back later.",
	meetup_time_out_of_range: "Pick a time that’s still ahead, within the next year.",
	meetup_place_not_found: "That place has left the directory. Pick another.",
	meetup_closed: "This meetup is over or was cancelled.",
	host_required: "Only the host can change a meetup.",
};
