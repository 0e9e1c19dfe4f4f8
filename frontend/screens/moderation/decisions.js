export const TARGET_TYPES = {
	post: { label: "Post", icon: "chatbox" },
	comment: { label: "Comment", icon: "chatbubble" },
	review: { label: "Review", icon: "star" },
	user: { label: "Driver", icon: "person" },
	location: { label: "Location", icon: "location" },
};

const describeRemoval = ({ targetType }) => {
	if (targetType === "user") {
		return {
			label: "Clear profile",
			doneMessage: "Name and photo removed",
			question: "Remove this name and photo?",
			consequence: "The driver is told, and can choose new ones.",
		};
	}
	if (targetType === "location") {
		return {
			label: "Hide",
			doneMessage: "Location hidden",
			question: "Hide this location?",
			consequence: "Drivers stop seeing it. You can bring it back under Locations.",
		};
	}
	return {
		label: "Remove",
		doneMessage: `${TARGET_TYPES[targetType].label} removed`,
		question: `Remove this ${targetType}?`,
		consequence: "It’s taken down for good. The author is told and loses its points.",
	};
};

const describeSuspension = ({ targetType, driver }) => ({
	label: "Suspend",
	doneMessage: "Driver suspended",
	question: `Suspend ${driver.displayName}?`,
	consequence: `They’re signed out and hidden until a moderator reinstates them.${
		targetType === "user" ? "" : ` This ${targetType} is removed.`
	}`,
});

/** The decisions that apply to a reported target. One with a `question` is confirmed first. */
export const listDecisions = (target) =>
	[
		{
			action: "dismiss",
			variant: "neutral",
			label: target.isHidden ? "Restore" : "Dismiss",
			doneMessage: target.isHidden ? "Post restored" : "Reports dismissed",
		},
		{ action: "remove", variant: "warning", ...describeRemoval(target) },
		target.targetType === "location" && {
			action: "resolve",
			variant: "success",
			label: "Fixed",
			doneMessage: "Marked as fixed",
		},
		target.driver &&
			!target.isDriverSuspended && {
				action: "suspend",
				variant: "error",
				...describeSuspension(target),
			},
	].filter(Boolean);
