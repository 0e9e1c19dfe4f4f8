const ATTACHMENT_TEXTS = { image: "Photo", location: "Shared position" };

/** One line for a message of any type. A place's body is its name. */
export const describeMessage = ({ type, body }) =>
	ATTACHMENT_TEXTS[type] ?? (body || "Shared place");

export const getConversationName = ({ name, peer }) => name ?? peer.displayName;
