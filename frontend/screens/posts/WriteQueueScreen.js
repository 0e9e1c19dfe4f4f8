import { AppText } from "../../components/AppText";
import { Button } from "../../components/Button";
import { EmptyState } from "../../components/EmptyState";
import { ListRow } from "../../components/ListRow";
import { Panel } from "../../components/Panel";
import {
	QueuedWriteFailure,
	QueuedWriteTag,
	useDiscardConfirmation,
} from "../../components/QueuedWriteStatus";
import { Screen } from "../../components/Screen";
import { useIsOnline } from "../../hooks/useIsOnline";
import { getWriteDefinition, useQueuedWrites } from "../../queries/writeQueue";
import { capitalizeText, formatAge, formatCount, joinDetails } from "../../utils/format";

const QueuedWritePanel = ({ item }) => {
	const isOnline = useIsOnline();
	const confirmDiscard = useDiscardConfirmation(item);
	const { label, describe } = getWriteDefinition(item);
	const isFailed = item.status === "failed";
	return (
		<Panel>
			<ListRow
				icon={isFailed ? "alert-circle" : "cloud-upload"}
				tone={isFailed ? "error" : "warning"}
				title={label}
				subtitle={joinDetails(
					capitalizeText(formatAge(item.createdAt)),
					item.photos.length > 0 && formatCount(item.photos.length, "photo"),
				)}
				trailing={<QueuedWriteTag item={item} />}
			/>
			<AppText selectable>{describe(item.payload)}</AppText>
			<QueuedWriteFailure item={item} />
			{!isFailed && !isOnline && (
				<Button label="Discard" variant="neutral" isCompact onPress={confirmDiscard} />
			)}
		</Panel>
	);
};

export const WriteQueueScreen = () => {
	const items = useQueuedWrites();
	return (
		<Screen title="Unsent items">
			{items.length === 0 && (
				<EmptyState
					icon="cloud-done"
					tone="success"
					title="Everything is sent"
					message="Posts, reports and messages that you write without signal wait here."
				/>
			)}
			{items.map((item) => (
				<QueuedWritePanel key={item.id} item={item} />
			))}
		</Screen>
	);
};
