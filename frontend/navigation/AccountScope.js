import { QueryClientProvider } from "@tanstack/react-query";
import { useEffect, useState } from "react";
import { AppState } from "react-native";
import { Provider as StoreProvider } from "react-redux";

import { useAdapters } from "../context/AdaptersContext";
import { restoreOfflineCopies, saveOfflineCopies } from "../queries/offlineCopies";
import { createQueryClient } from "../queries/queryClient";
import { openAccountStore } from "../store";

/** Gives its children a store and a query cache that hold one account's data only. */
export const AccountScope = ({ userId, children }) => {
	const { crashReporter } = useAdapters();
	const [scope, setScope] = useState(null);

	useEffect(() => {
		const opening = openAccountStore(userId, crashReporter.recordError).then(
			({ store, persistor }) => {
				const queryClient = createQueryClient(crashReporter);
				restoreOfflineCopies(queryClient, store);
				const stopSaving = saveOfflineCopies(queryClient, store);
				// The store writes on a timer, and the system stops timers in the background.
				const appStateSubscription = AppState.addEventListener("change", () =>
					persistor.flush(),
				);
				setScope({ store, queryClient });
				return () => {
					stopSaving();
					appStateSubscription?.remove();
					persistor.flush();
					persistor.pause();
					queryClient.clear();
				};
			},
		);
		return () => {
			opening.then((closeScope) => closeScope());
		};
	}, [userId, crashReporter]);

	return (
		scope && (
			<StoreProvider store={scope.store}>
				<QueryClientProvider client={scope.queryClient}>{children}</QueryClientProvider>
			</StoreProvider>
		)
	);
};
