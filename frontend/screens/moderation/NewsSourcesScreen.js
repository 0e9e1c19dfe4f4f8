import { StyleSheet } from "react-native";

import { AppText } from "../../components/AppText";
import { Button } from "../../components/Button";
import { ListRow } from "../../components/ListRow";
import { PanelList } from "../../components/Panel";
import { QueryState } from "../../components/QueryState";
import { Screen } from "../../components/Screen";
import { useManagedSourcesQuery } from "../../queries/moderation";
import { formatAge, joinDetails } from "../../utils/format";
import { getHostName } from "../../utils/links";

const FAILURE_LABELS = {
	timeout: "Took too long to answer",
	unreachable: "Couldn’t be reached",
	http_error: "The site answered with an error",
	too_large: "The feed is too large",
	not_a_feed: "This address isn’t a news feed",
	private_address: "Not a public address",
};

const describeSource = ({ active, lastFetchResult, lastFetchedAt }) => {
	if (!active) {
		return { icon: "pause", tone: "neutral", status: "Turned off" };
	}
	if (!lastFetchResult) {
		return { icon: "time", tone: "warning", status: "Checking…" };
	}
	const age = formatAge(lastFetchedAt);
	return lastFetchResult === "ok"
		? {
				icon: "checkmark-circle",
				tone: "success",
				status: joinDetails("Working", `checked ${age}`),
			}
		: {
				icon: "warning",
				tone: "error",
				status: joinDetails(FAILURE_LABELS[lastFetchResult], age),
			};
};

const SourceRow = ({ source, onPress }) => {
	const { icon, tone, status } = describeSource(source);
	return (
		<ListRow
			icon={icon}
			tone={tone}
			title={source.name}
			subtitle={getHostName(source.feedUrl)}
			onPress={onPress}
		>
			<AppText variant="tag" tone={tone} style={styles.status}>
				{status}
			</AppText>
		</ListRow>
	);
};

export const NewsSourcesScreen = ({ navigation }) => {
	const query = useManagedSourcesQuery();
	const openEditor = (source) => navigation.navigate("NewsSourceEditor", { source });
	return (
		<Screen
			title="News sources"
			onRefresh={query.refetch}
			footer={<Button icon="add" label="Add a source" onPress={() => openEditor()} />}
		>
			<QueryState
				query={query}
				placeholder={{ shape: "row" }}
				empty={{
					icon: "newspaper",
					title: "No sources",
					message: "Add a publisher’s RSS or Atom feed to fill the News tab.",
				}}
			>
				{(sources) => (
					<PanelList>
						{sources.map((source) => (
							<SourceRow
								key={source.id}
								source={source}
								onPress={() => openEditor(source)}
							/>
						))}
					</PanelList>
				)}
			</QueryState>
		</Screen>
	);
};

const styles = StyleSheet.create({
	status: { marginTop: 2 },
});
