import { MutationCache, QueryCache, QueryClient } from "@tanstack/react-query";

const MAX_RETRY_COUNT = 1;

/** Failed requests are expected. Any other exception in a query is a defect and is reported. */
export const createQueryClient = (crashReporter) => {
	const onError = (error) =>
		error.name !== "ApiError" && crashReporter.recordError(error);
	return new QueryClient({
		queryCache: new QueryCache({ onError }),
		mutationCache: new MutationCache({ onError }),
		defaultOptions: {
			queries: {
				staleTime: 30_000,
				retry: (failureCount, error) =>
					!error.isRefusal && failureCount < MAX_RETRY_COUNT,
			},
			// A mutation fails at once when offline. Writes that should wait use the write queue.
			mutations: { networkMode: "always" },
		},
	});
};
