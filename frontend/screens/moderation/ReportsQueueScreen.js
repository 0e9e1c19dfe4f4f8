import { StyleSheet } from "react-native";

import { listDecisions, TARGET_TYPES } from "./decisions";
import { ReportedContent } from "./ReportedContent";
import { AppText } from "../../components/AppText";
import { Button } from "../../components/Button";
import { useConfirmation } from "../../components/Confirmation";
import { PagedList } from "../../components/PagedList";
import { Panel } from "../../components/Panel";
import { Screen } from "../../components/Screen";
import { useSnackbar } from "../../components/Snackbar";
import { Column, Row } from "../../components/Stacks";
import { Tag } from "../../components/Tag";
import { useDecisionMutation, useReportedTargetsQuery } from "../../queries/moderation";
import { formatAge, formatCount, joinDetails } from "../../utils/format";

const ReportedTargetPanel = ({ target }) => {
	const decide = useDecisionMutation();
	const requestConfirmation = useConfirmation();
	const { showError, showMessage } = useSnackbar();
	const { targetId, reportCount, reasons } = target;
	const pendingAction =
		decide.isPending && decide.variables.targetId === targetId && decide.variables.action;

	const applyDecision = async ({ action, label, question, consequence, doneMessage }) => {
		const isConfirmed =
			!question ||
			(await requestConfirmation({
				title: question,
				message: consequence,
				confirmLabel: label,
			}));
		if (isConfirmed) {
			await decide
				.mutateAsync({ targetId, action })
				.then(() => showMessage(doneMessage), showError);
		}
	};

	return (
		<Panel role="article">
			<Row isWrapping gap={6}>
				<Tag tone="info" {...TARGET_TYPES[target.targetType]} />
				{target.isHidden && <Tag tone="warning" icon="eye-off" label="Hidden" />}
				<AppText variant="secondary" style={styles.age}>
					{joinDetails(formatCount(reportCount, "report"), formatAge(target.createdAt))}
				</AppText>
			</Row>
			<ReportedContent target={target} />
			<Column gap={4}>
				{reasons.map(({ reporterName, reason }, index) => (
					<AppText key={index} variant="control">
						{reason} <AppText variant="secondary">· {reporterName}</AppText>
					</AppText>
				))}
				{reportCount > reasons.length && (
					<AppText variant="secondary">and {reportCount - reasons.length} more</AppText>
				)}
			</Column>
			<Row isWrapping gap={8}>
				{listDecisions(target).map((decision) => (
					<Button
						key={decision.action}
						isCompact
						label={decision.label}
						variant={decision.variant}
						disabled={Boolean(pendingAction)}
						isLoading={pendingAction === decision.action}
						style={styles.decision}
						onPress={() => applyDecision(decision)}
					/>
				))}
			</Row>
		</Panel>
	);
};

export const ReportsQueueScreen = () => (
	<Screen title="Reports" isScrollable={false}>
		<PagedList
			query={useReportedTargetsQuery()}
			keyExtractor={(target) => target.targetId}
			renderItem={({ item }) => <ReportedTargetPanel target={item} />}
			empty={{
				icon: "checkmark-done",
				tone: "success",
				title: "All caught up",
				message: "New reports from drivers show up here, oldest first.",
			}}
		/>
	</Screen>
);

const styles = StyleSheet.create({
	age: { flexGrow: 1, textAlign: "right" },
	decision: { flexGrow: 1, paddingHorizontal: 10 },
});
