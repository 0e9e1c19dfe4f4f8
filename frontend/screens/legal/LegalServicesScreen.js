import { StyleSheet, View } from "react-native";

import { TOPIC_LABELS } from "./topics";
import { AppText } from "../../components/AppText";
import { Button } from "../../components/Button";
import { PagedList } from "../../components/PagedList";
import { Panel } from "../../components/Panel";
import { ProviderPanel } from "../../components/ProviderPanel";
import { Screen } from "../../components/Screen";
import { SegmentedControl } from "../../components/SegmentedControl";
import { Column, Row } from "../../components/Stacks";
import { Tag } from "../../components/Tag";
import { useDriverPlace } from "../../hooks/useDriverPlace";
import { useLegalProvidersQuery, useLegalRequestsQuery } from "../../queries/legal";
import { GAP, GUTTER } from "../../theme/metrics";
import { formatAge, joinDetails } from "../../utils/format";
import { listOptions } from "../../utils/options";

const VIEWS = listOptions({ providers: "Providers", requests: "Your requests" });
const STATUS_TAGS = {
	queued: { label: "Sending", icon: "time", tone: "warning" },
	sent: { label: "Sent", icon: "checkmark", tone: "success" },
	failed: { label: "Not delivered", icon: "alert-circle", tone: "error" },
};

const RequestPanel = ({ request }) => (
	<Panel>
		<Row style={styles.requestHeading}>
			<Column gap={1} isFlexible>
				<AppText variant="itemTitle">{request.providerName}</AppText>
				<AppText variant="secondary">
					{joinDetails(TOPIC_LABELS[request.topic], formatAge(request.createdAt))}
				</AppText>
			</Column>
			<Tag {...STATUS_TAGS[request.status]} />
		</Row>
		<AppText selectable>{request.message}</AppText>
		{request.status === "failed" ? (
			<AppText variant="secondary" tone="error">
				This didn’t reach the office. Call them instead.
			</AppText>
		) : (
			<AppText variant="secondary">
				They’ll reach you at {request.contactPhone ?? request.contactEmail}
			</AppText>
		)}
	</Panel>
);

const ProviderList = ({ onRequestContact }) => (
	<PagedList
		query={useLegalProvidersQuery(useDriverPlace().place)}
		renderItem={({ item }) => (
			<ProviderPanel provider={item}>
				{item.acceptsRequests && (
					<Button
						isCompact
						label="Request contact"
						accessibilityLabel={`Request contact from ${item.name}`}
						variant="secondary"
						style={styles.requestButton}
						onPress={() => onRequestContact(item)}
					/>
				)}
			</ProviderPanel>
		)}
		header={
			<AppText variant="secondary">
				Lawyers are independent of Haulpost. Ask about fees before you hire one.
			</AppText>
		}
		empty={{
			icon: "gavel",
			tone: "warning",
			title: "No partners yet",
			message: "Your state’s bar association can refer you to a lawyer.",
		}}
	/>
);

const RequestList = ({ onShowProviders }) => (
	<PagedList
		query={useLegalRequestsQuery()}
		renderItem={({ item }) => <RequestPanel request={item} />}
		empty={{
			icon: "mail",
			title: "No requests yet",
			message: "Ask a provider to contact you, and follow the request here.",
			action: { label: "See providers", onPress: onShowProviders },
		}}
	/>
);

export const LegalServicesScreen = ({ navigation, route }) => {
	const view = route.params?.view === "requests" ? "requests" : "providers";
	const showView = (nextView) => navigation.setParams({ view: nextView });
	return (
		<Screen title="Legal Services" isScrollable={false}>
			<View style={styles.controls}>
				<SegmentedControl options={VIEWS} value={view} onChange={showView} />
			</View>
			{view === "providers" ? (
				<ProviderList
					onRequestContact={({ id, name }) =>
						navigation.navigate("LegalRequest", { locationId: id, providerName: name })
					}
				/>
			) : (
				<RequestList onShowProviders={() => showView("providers")} />
			)}
		</Screen>
	);
};

const styles = StyleSheet.create({
	controls: { paddingHorizontal: GUTTER, paddingBottom: GAP },
	requestHeading: { alignItems: "flex-start" },
	requestButton: { flexGrow: 1 },
});
