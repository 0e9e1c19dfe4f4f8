import { useCurrentTime } from "../../hooks/useCurrentTime";
import { usePreference } from "../../hooks/usePreference";
import { locationReportWrite } from "../../queries/locations";
import { useEnqueueWrite } from "../../queries/writeQueue";
import { playLightHaptic } from "../../utils/haptics";

const REPORT_INTERVAL_MS = 15 * 60_000;

/** Queues a location's reports, and remembers them so that no tap runs into the API's interval. */
export const useLocationReports = (location) => {
	const now = useCurrentTime();
	const enqueueReport = useEnqueueWrite(locationReportWrite);
	const [storedReports, saveReports] = usePreference("recentLocationReports", []);
	const recentReports = storedReports.filter(
		({ time }) => time + REPORT_INTERVAL_MS > now,
	);

	return {
		sendReport: (report) => {
			const observedAt = new Date();
			enqueueReport({
				locationId: location.id,
				locationName: location.name,
				report: { ...report, observedAt: observedAt.toISOString() },
			});
			saveReports([
				...recentReports,
				{ locationId: location.id, kind: report.kind, time: observedAt.getTime() },
			]);
			playLightHaptic();
		},
		/** The minutes until `kind` can be reported again, or 0. */
		getWaitMinutes: (kind) => {
			const report = recentReports.find(
				(item) => item.locationId === location.id && item.kind === kind,
			);
			return report ? Math.ceil((report.time + REPORT_INTERVAL_MS - now) / 60_000) : 0;
		},
	};
};
