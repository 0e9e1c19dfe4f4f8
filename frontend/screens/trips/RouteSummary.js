import { StyleSheet } from "react-native";

import { RestrictionList } from "./RestrictionList";
import { AppText } from "../../components/AppText";
import { Notice } from "../../components/Notice";
import { SectionLabel } from "../../components/SectionLabel";
import { Row } from "../../components/Stacks";
import { Tag } from "../../components/Tag";
import { formatCount, formatDuration, formatMiles } from "../../utils/format";
import { describeTruck } from "../../utils/trucks";

const NOTABLE_OFFSET_MI = 0.1;

const listCautions = (route) => [
	...(route.mayNeedPermit
		? ["This rig may need an oversize or overweight permit. The permit’s route governs."]
		: []),
	...route.stops
		.filter((stop) => stop.offsetMi >= NOTABLE_OFFSET_MI)
		.map(
			(stop) =>
				`The nearest truck-legal road is ${formatMiles(stop.offsetMi)} from ${stop.label}.`,
		),
	...route.localAccessRestrictions.map(
		({ note }) => `${note}. Use it only to reach your stop.`,
	),
];

export const RouteSummary = ({ route, onRestrictionPress }) => (
	<>
		<Row gap={8} isWrapping>
			<Row gap={8} style={styles.figures}>
				<AppText role="heading" variant="figure">
					{formatDuration(route.durationMin)}
				</AppText>
				<AppText variant="button" tone="neutral">
					{formatMiles(route.distanceMi)}
				</AppText>
			</Row>
			{route.isSample && <Tag label="Sample roads" icon="flask" tone="warning" />}
		</Row>
		<Notice
			tone="success"
			icon="shield-checkmark"
			message={`Routed for ${describeTruck(route.truck)}`}
		/>
		{listCautions(route).map((caution) => (
			<Notice key={caution} tone="warning" message={caution} />
		))}
		<AppText variant="secondary">
			Maps can be out of date. Always follow posted signs.
		</AppText>
		{route.avoidedRestrictions.length > 0 ? (
			<>
				<SectionLabel
					label={`${formatCount(route.avoidedRestrictions.length, "restriction")} avoided`}
				/>
				<RestrictionList
					restrictions={route.avoidedRestrictions}
					onPress={onRestrictionPress}
				/>
			</>
		) : (
			<AppText variant="secondary">No mapped restriction forced a detour.</AppText>
		)}
	</>
);

const styles = StyleSheet.create({
	figures: { flexGrow: 1, alignItems: "baseline" },
});
