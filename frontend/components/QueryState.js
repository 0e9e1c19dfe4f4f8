import { EmptyState } from "./EmptyState";
import { LoadingPlaceholder } from "./LoadingPlaceholder";
import { describeError } from "../utils/errorMessages";

const isEmptyList = (data) => Array.isArray(data) && data.length === 0;

/**
 * Renders `children(data)`, or the query's loading, offline, error or empty state. Data that has
 * loaded stays visible when a later fetch fails, unless it no longer exists.
 * `placeholder` is LoadingPlaceholder's props, and `empty` is EmptyState's.
 */
export const QueryState = ({
	query,
	placeholder,
	empty,
	isEmpty = isEmptyList,
	offlineMessage = "This will load when you have signal again.",
	children,
}) => {
	if (query.error?.status === 404) {
		return (
			<EmptyState
				icon="eye-off"
				tone="neutral"
				title="Not here"
				message={describeError(query.error)}
			/>
		);
	}
	if (query.data !== undefined) {
		return empty && isEmpty(query.data) ? (
			<EmptyState {...empty} />
		) : (
			children(query.data)
		);
	}
	if (query.isPaused) {
		return (
			<EmptyState
				icon="cloud-offline"
				tone="warning"
				title="No signal"
				message={offlineMessage}
			/>
		);
	}
	if (query.isError && !query.isFetching) {
		return (
			<EmptyState
				icon="alert-circle"
				tone="error"
				title="That didn’t load"
				message={describeError(query.error)}
				action={{ label: "Try again", icon: "refresh", onPress: () => query.refetch() }}
			/>
		);
	}
	return <LoadingPlaceholder {...placeholder} />;
};
