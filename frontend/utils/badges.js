const BADGE_STYLES = {
	breaker: { icon: "megaphone", fill: "blue", tone: "info" },
	good_buddy: { icon: "handshake", fill: "teal", tone: "success" },
	first_look: { icon: "eye", fill: "purple", tone: "info" },
	host: { icon: "cafe", fill: "amber", tone: "warning" },
	helping_hand: { icon: "hand-left", fill: "green", tone: "success" },
	lot_spotter: { icon: "parking", fill: "green", tone: "success" },
	price_hawk: { icon: "gas-station", fill: "teal", tone: "success" },
	coop_watcher: { icon: "scale-balance", fill: "slate", tone: "info" },
	critic: { icon: "star", fill: "amber", tone: "warning" },
	road_scout: { icon: "ribbon", fill: "purple", tone: "info" },
	ratchet_jaw: { icon: "radio-handheld", fill: "red", tone: "warning" },
	convoy: { icon: "people", fill: "blue", tone: "info" },
	mentor: { icon: "chatbubbles", fill: "amber", tone: "warning" },
	road_legend: { icon: "crown", fill: "red", tone: "warning" },
};
// For a badge that the API gained after this version of the app.
const DEFAULT_STYLE = { icon: "ribbon", fill: "blue", tone: "info" };

export const getBadgeStyle = (badge) => BADGE_STYLES[badge.id] ?? DEFAULT_STYLE;
