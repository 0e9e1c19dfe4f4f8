import { Barlow_400Regular } from "@expo-google-fonts/barlow/400Regular";
import { Barlow_600SemiBold } from "@expo-google-fonts/barlow/600SemiBold";
import { Barlow_700Bold } from "@expo-google-fonts/barlow/700Bold";
import { Barlow_800ExtraBold } from "@expo-google-fonts/barlow/800ExtraBold";

export const FONT_ASSETS = {
	Barlow_400Regular,
	Barlow_600SemiBold,
	Barlow_700Bold,
	Barlow_800ExtraBold,
};

export const FONTS = {
	regular: "Barlow_400Regular",
	semibold: "Barlow_600SemiBold",
	bold: "Barlow_700Bold",
	extrabold: "Barlow_800ExtraBold",
};

export const MAX_FONT_SCALE = 1.6;

export const TEXT_VARIANTS = {
	display: { fontFamily: FONTS.extrabold, fontSize: 64, lineHeight: 70 },
	wordmark: { fontFamily: FONTS.extrabold, fontSize: 38, lineHeight: 46 },
	tabTitle: { fontFamily: FONTS.extrabold, fontSize: 30, lineHeight: 36 },
	figure: { fontFamily: FONTS.extrabold, fontSize: 28, lineHeight: 34 },
	smallFigure: { fontFamily: FONTS.extrabold, fontSize: 20, lineHeight: 25 },
	screenTitle: { fontFamily: FONTS.bold, fontSize: 21, lineHeight: 26 },
	button: { fontFamily: FONTS.bold, fontSize: 17, lineHeight: 22 },
	itemTitle: { fontFamily: FONTS.bold, fontSize: 16, lineHeight: 21 },
	control: { fontFamily: FONTS.semibold, fontSize: 15, lineHeight: 20 },
	body: { fontFamily: FONTS.regular, fontSize: 16, lineHeight: 22 },
	secondary: { fontFamily: FONTS.regular, fontSize: 14, lineHeight: 19 },
	tag: { fontFamily: FONTS.bold, fontSize: 13, lineHeight: 17 },
	label: {
		fontFamily: FONTS.bold,
		fontSize: 12,
		lineHeight: 16,
		letterSpacing: 1,
		textTransform: "uppercase",
	},
};
