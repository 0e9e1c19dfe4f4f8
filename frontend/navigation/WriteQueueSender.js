import { useQueryClient } from "@tanstack/react-query";
import { useEffect } from "react";
import { useStore } from "react-redux";

import { useSnackbar } from "../components/Snackbar";
import { useAdapters } from "../context/AdaptersContext";
import { invalidateKeys } from "../queries/mutations";
import { queryKeys } from "../queries/queryKeys";
import { getWriteDefinition } from "../queries/writeQueue";
import { startWriteQueueRunner } from "../queries/writeQueueRunner";
import { describeError } from "../utils/errorMessages";
import { formatCount } from "../utils/format";

/** Runs the write queue, and tells the driver what a write earned or why it was refused. */
export const WriteQueueSender = () => {
	const store = useStore();
	const queryClient = useQueryClient();
	const adapters = useAdapters();
	const { showMessage } = useSnackbar();

	useEffect(() => {
		const onSent = (item, response) => {
			if (response?.pointsEarned === undefined) {
				return;
			}
			const sentText = `${getWriteDefinition(item).label} sent`;
			if (response.pointsEarned > 0) {
				showMessage(
					`${sentText} · +${formatCount(response.pointsEarned, "point")}`,
					"trophy",
				);
			} else {
				showMessage(sentText);
			}
			invalidateKeys(queryClient, [queryKeys.points.all, queryKeys.notifications.all]);
		};
		const onFailed = (item, error) =>
			showMessage(
				`${getWriteDefinition(item).label} not sent. ${describeError(error)}`,
				"alert-circle",
			);
		return startWriteQueueRunner({ store, queryClient, adapters, onSent, onFailed });
	}, [store, queryClient, adapters, showMessage]);

	return null;
};
