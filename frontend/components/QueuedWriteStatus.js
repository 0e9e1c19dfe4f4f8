import { AppText } from "./AppText";
import { Button } from "./Button";
import { useConfirmation } from "./Confirmation";
import { Column, Row } from "./Stacks";
import { Tag } from "./Tag";
import { useIsOnline } from "../hooks/useIsOnline";
import { useQueuedWriteActions } from "../queries/writeQueue";
import { describeError } from "../utils/errorMessages";

/** "Sending", "Waiting to send" or "Not sent". */
export const QueuedWriteTag = ({ item }) => {
	const isOnline = useIsOnline();
	if (item.status === "failed") {
		return <Tag label="Not sent" icon="alert-circle" tone="error" />;
	}
	return isOnline ? (
		<Tag label="Sending" icon="arrow-up-circle" tone="info" />
	) : (
		<Tag label="Waiting to send" icon="time" tone="warning" />
	);
};

export const useDiscardConfirmation = (item) => {
	const requestConfirmation = useConfirmation();
	const { discardWrite } = useQueuedWriteActions(item);
	return async () => {
		const isConfirmed = await requestConfirmation({
			title: "Discard this?",
			message: "It hasn’t been sent, and it can’t be brought back.",
			confirmLabel: "Discard",
			cancelLabel: "Keep it",
		});
		if (isConfirmed) {
			discardWrite();
		}
	};
};

/** For a failed item: the reason, Try again and Discard. Nothing for a pending one. */
export const QueuedWriteFailure = ({ item }) => {
	const { retryWrite } = useQueuedWriteActions(item);
	const confirmDiscard = useDiscardConfirmation(item);
	return (
		item.status === "failed" && (
			<Column>
				<AppText variant="secondary" tone="error">
					{describeError(item.error)}
				</AppText>
				<Row>
					<Button
						label="Try again"
						variant="secondary"
						isCompact
						isFlexible
						onPress={retryWrite}
					/>
					<Button
						label="Discard"
						variant="neutral"
						isCompact
						isFlexible
						onPress={confirmDiscard}
					/>
				</Row>
			</Column>
		)
	);
};

/** The tag and, for a failed item, its reason and actions. Show it under the item's content. */
export const QueuedWriteStatus = ({ item }) => (
	<Column gap={6}>
		<Row>
			<QueuedWriteTag item={item} />
		</Row>
		<QueuedWriteFailure item={item} />
	</Column>
);
