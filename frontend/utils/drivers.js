export const JOB_TYPE_LABELS = {
	otr: "Over the road",
	regional: "Regional",
	local: "Local",
	dedicated: "Dedicated",
	owner_operator: "Owner-operator",
};

export const ENDORSEMENT_LABELS = {
	H: "Hazmat (H)",
	N: "Tanker (N)",
	X: "Tanker + hazmat (X)",
	T: "Doubles, triples (T)",
	P: "Passenger (P)",
	S: "School bus (S)",
};

export const getInitials = (displayName) =>
	displayName
		.split(/\s+/)
		.filter(Boolean)
		.slice(0, 2)
		.map((word) => [...word][0].toUpperCase())
		.join("");
