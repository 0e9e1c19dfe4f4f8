export const TOPICS = {
	road_conditions: { label: "Road conditions", icon: "warning", tone: "warning" },
	question: { label: "Question", icon: "help-circle", tone: "info" },
	tip: { label: "Tip", icon: "bulb", tone: "success" },
};
