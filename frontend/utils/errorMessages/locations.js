import { formatRetryDelay } from "./common";

export const LOCATION_MESSAGES = {
	report_too_soon: (details) =>
		`You already reported this here. Try again in ${formatRetryDelay(details)}.`,
	report_too_old: "This report waited too long to help anyone.",
	report_not_applicable: "This place doesn’t take that kind of report.",
};
