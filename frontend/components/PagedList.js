import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { LoadingPlaceholder } from "./LoadingPlaceholder";
import { Notice } from "./Notice";
import { QueryState } from "./QueryState";
import { RecyclingList } from "./RecyclingList";
import { Column } from "./Stacks";
import { usePullToRefresh } from "../hooks/usePullToRefresh";
import { GAP, GUTTER } from "../theme/metrics";
import { describeError } from "../utils/errorMessages";

const NO_ITEMS = [];
const getItemId = (item) => item.id;
const Gap = () => <View style={styles.gap} />;

const NextPageState = ({ query, placeholder }) => {
	if (query.isFetchingNextPage) {
		return <LoadingPlaceholder {...placeholder} count={1} />;
	}
	const action = { label: "Try again", onPress: () => query.fetchNextPage() };
	return (
		query.isFetchNextPageError && (
			<Notice tone="error" message={describeError(query.error)} action={action} />
		)
	);
};

/**
 * A query whose data is an array, on FlashList, with endless scroll, pull to refresh and
 * QueryState's states. Other props go to FlashList. Inside a sheet, pass `renderScrollComponent`
 * from useBottomSheetScrollableCreator and `onRefresh={null}`.
 */
export const PagedList = ({
	query,
	header,
	footer,
	placeholder,
	empty,
	offlineMessage,
	onRefresh = query.refetch,
	bottomClearance = 0,
	...props
}) => {
	const paddingBottom = useSafeAreaInsets().bottom + GUTTER + bottomClearance;
	return (
		<RecyclingList
			data={query.error?.status === 404 ? NO_ITEMS : (query.data ?? NO_ITEMS)}
			keyExtractor={getItemId}
			ItemSeparatorComponent={Gap}
			ListHeaderComponent={header && <Column style={styles.header}>{header}</Column>}
			ListEmptyComponent={
				<QueryState
					query={query}
					placeholder={placeholder}
					empty={empty}
					offlineMessage={offlineMessage}
				>
					{() => null}
				</QueryState>
			}
			ListFooterComponent={
				<Column style={styles.footer}>
					<NextPageState query={query} placeholder={placeholder} />
					{footer}
				</Column>
			}
			onEndReached={() => query.hasNextPage && !query.isFetching && query.fetchNextPage()}
			onEndReachedThreshold={1}
			refreshControl={usePullToRefresh(onRefresh)}
			// Otherwise an item added at the top stays hidden above the viewport.
			maintainVisibleContentPosition={{ disabled: true }}
			keyboardShouldPersistTaps="handled"
			keyboardDismissMode="on-drag"
			contentContainerStyle={{ paddingHorizontal: GUTTER, paddingTop: 2, paddingBottom }}
			{...props}
		/>
	);
};

const styles = StyleSheet.create({
	gap: { height: GAP },
	header: { paddingBottom: GAP },
	footer: { paddingTop: GAP },
});
