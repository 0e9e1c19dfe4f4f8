import { defineQueuedWrite } from "./writeQueue";
import { httpClient } from "../services/httpClient";

/** The payload is { path, reason }, where `path` is the target's reports endpoint. */
export const contentReportWrite = defineQueuedWrite({
	kind: "contentReport",
	label: "Report",
	describe: ({ reason }) => reason,
	send: ({ path, reason }, { config }) => httpClient.post(path, { reason }, config),
});
