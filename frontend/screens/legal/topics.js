export const TOPIC_LABELS = {
	ticket: "Traffic ticket",
	license: "CDL or medical card",
	accident: "Accident or claim",
	inspection: "Inspection violation",
	pay: "Pay or contract",
	other: "Something else",
};
