// Colors that are the same in both themes: fills under white text, and drawings over photos.
const FIXED_COLORS = {
	onFill: "#FFFFFF",

	scrim: "rgba(4, 8, 18, 0.6)",
	photoBackground: "#000000",
	fills: {
		blue: "#1560F0",
		green: "#0A7350",
		amber: "#A66300",
		red: "#C2281E",
		purple: "#7B3AAE",
		teal: "#0F766E",
		slate: "#475569",
		black: "#1B1916",
	},
};

export const PALETTES = {
	light: {
		...FIXED_COLORS,
		isDark: false,
		screenBackground: "#F2EFE9",
		panelBackground: "#FFFFFF",
		fieldBackground: "#F6F3EE",
		outline: "#E3DED6",
		handle: "#CFC8BD",
		foreground: "#1B1916",
		secondaryForeground: "#675E54",
		brand: "#1560F0",
		star: "#D98A00",
		panelShadow: "0 2px 8px rgba(92, 74, 58, 0.07)",
		raisedShadow: "0 4px 14px rgba(40, 30, 20, 0.2)",
		tones: {
			neutral: { foreground: "#675E54", background: "#F6F3EE" },
			info: { foreground: "#1257D9", background: "#E9F0FE" },
			success: { foreground: "#0A7350", background: "#E4F3EC" },
			warning: { foreground: "#935A00", background: "#FBF0DC" },
			error: { foreground: "#C2281E", background: "#FCEAE8" },
		},
	},
	dark: {
		...FIXED_COLORS,
		isDark: true,
		screenBackground: "#070C19",
		panelBackground: "#101829",
		fieldBackground: "#182238",
		outline: "#212C44",
		handle: "#34425F",
		foreground: "#F4F7FC",
		secondaryForeground: "#97A6C0",
		brand: "#1F68F5",
		star: "#F7B13C",
		panelShadow: "0 2px 8px rgba(0, 0, 0, 0.2)",
		raisedShadow: "0 4px 14px rgba(0, 0, 0, 0.5)",
		tones: {
			neutral: { foreground: "#97A6C0", background: "#182238" },
			info: { foreground: "#74ADFF", background: "#14284F" },
			success: { foreground: "#3FD9A0", background: "#10302F" },
			warning: { foreground: "#F7B13C", background: "#33291A" },
			error: { foreground: "#FF8A85", background: "#371D28" },
		},
	},
};

export const DUSK_COLORS = {
	skyTop: "#0B1740",
	skyMiddle: "#6E3F4C",
	skyBottom: "#F08A3C",
	sun: "#FFE9C7",
	farRidge: "#4A4F82",
	nearRidge: "#2F3A66",
	plain: "#1A2440",
	road: "#0A1020",
	roadMarking: "#F7B13C",
	trailer: "#E9EEF8",
	tailLight: "#FF4B3E",
};
