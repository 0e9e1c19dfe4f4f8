import { StyleSheet } from "react-native";

import { RestrictionList } from "./RestrictionList";
import { AppText } from "../../components/AppText";
import { ListRow } from "../../components/ListRow";
import { Notice } from "../../components/Notice";
import { Panel } from "../../components/Panel";
import { describeError } from "../../utils/errorMessages";

export const PlanFailure = ({ error, stops }) => {
	if (error.code === "stop_unreachable") {
		return (
			<Notice
				tone="error"
				message={`${stops[error.details.stopIndex].label}: ${describeError(error)}`}
			/>
		);
	}
	if (error.code !== "no_compliant_route") {
		return <Notice tone="error" message={describeError(error)} />;
	}
	const { blockingRestrictions } = error.details;
	return (
		<Panel role="alert" style={styles.panel}>
			<ListRow
				icon="hand-left"
				tone="error"
				title="No truck-legal route"
				subtitle={describeError(error)}
			/>
			{blockingRestrictions.length > 0 && (
				<>
					<AppText variant="label">What blocks the way</AppText>
					<RestrictionList restrictions={blockingRestrictions} />
				</>
			)}
		</Panel>
	);
};

const styles = StyleSheet.create({
	panel: { paddingVertical: 6, gap: 4 },
});
