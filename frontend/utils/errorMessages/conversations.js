export const CONVERSATION_MESSAGES = {
	group_full: "That’s more drivers than a group can hold.",
	group_follows_meetup: "This group follows its meetup. Edit the meetup to change it.",
	position_unavailable: "Your phone can’t find you right now.",
};
