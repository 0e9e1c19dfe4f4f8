import { StyleSheet } from "react-native";

import { summarizeItinerary } from "./itinerary";
import { AppText } from "../../components/AppText";
import { SegmentedControl } from "../../components/SegmentedControl";
import { Column, Row } from "../../components/Stacks";
import { Tag } from "../../components/Tag";
import { formatDuration, formatMiles } from "../../utils/format";
import { listOptions } from "../../utils/options";

const TABS = listOptions({
	route: "Route",
	plan: "Plan",
	fuel: "Fuel",
	stops: "Stops",
	turns: "Turns",
});

export const RouteHeading = ({ route, itinerary, tab, onTabChange }) => (
	<>
		<Column gap={0}>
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
			<AppText variant="secondary">
				{itinerary
					? summarizeItinerary(itinerary)
					: "At the wheel, without breaks or rest"}
			</AppText>
		</Column>
		<SegmentedControl options={TABS} value={tab} onChange={onTabChange} />
	</>
);

const styles = StyleSheet.create({
	figures: { flexGrow: 1, alignItems: "baseline" },
});
