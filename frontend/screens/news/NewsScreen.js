import { useState } from "react";
import { StyleSheet, View } from "react-native";

import { ArticlePanel } from "./ArticlePanel";
import { Chip, ChipBar } from "../../components/Chip";
import { PagedList } from "../../components/PagedList";
import { TabScreen } from "../../components/TabScreen";
import { useArticlesQuery, useNewsSourcesQuery } from "../../queries/news";
import { GAP, GUTTER } from "../../theme/metrics";

const ALL_SOURCES = { id: null, name: "All" };

const getItemType = (article, index) => (index === 0 ? "lead" : "row");

export const NewsScreen = () => {
	const [selectedId, setSelectedId] = useState(null);
	const sourcesQuery = useNewsSourcesQuery();
	const sources = [ALL_SOURCES, ...(sourcesQuery.data ?? [])];
	// A moderator may have turned the selected source off.
	const source = sources.find(({ id }) => id === selectedId) ?? ALL_SOURCES;
	const articlesQuery = useArticlesQuery(source.id);
	const refreshNews = () =>
		Promise.all([articlesQuery.refetch(), sourcesQuery.refetch()]);

	return (
		<TabScreen title="News" isScrollable={false}>
			{sources.length > 1 && (
				<View style={styles.filters}>
					<ChipBar>
						{sources.map(({ id, name }) => (
							<Chip
								key={id}
								role="radio"
								label={name}
								isSelected={id === source.id}
								onPress={() => setSelectedId(id)}
							/>
						))}
					</ChipBar>
				</View>
			)}
			<PagedList
				key={source.id}
				query={articlesQuery}
				onRefresh={refreshNews}
				getItemType={getItemType}
				renderItem={({ item, index }) => (
					<ArticlePanel article={item} isLead={index === 0} />
				)}
				offlineMessage="Headlines load when you have signal again."
				empty={{
					icon: "newspaper",
					title: "No stories yet",
					message: "New headlines arrive every half hour.",
					action: source.id
						? { label: "Show all sources", onPress: () => setSelectedId(null) }
						: { label: "Check again", icon: "refresh", onPress: refreshNews },
				}}
			/>
		</TabScreen>
	);
};

const styles = StyleSheet.create({
	filters: { paddingHorizontal: GUTTER, paddingBottom: GAP },
});
