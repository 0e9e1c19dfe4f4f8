import { isWebUrl } from "../../utils/links";

export const URL_FIELD_PROPS = {
	rules: {
		validate: (text) =>
			isWebUrl(text.trim()) || "Enter a full address that starts with https://.",
	},
	placeholder: "https://",
	inputMode: "url",
	autoCapitalize: "none",
	autoCorrect: false,
};
