import { formatMile } from "./itinerary";
import { ListRow } from "../../components/ListRow";
import { SheetList } from "../../components/map/SheetList";
import { Divider } from "../../components/Panel";
import { formatMiles, joinDetails } from "../../utils/format";

const MANEUVER_ICONS = {
	start: "navigate",
	straight: "arrow-up",
	left: "arrow-left-top",
	right: "arrow-right-top",
	u_turn: "arrow-u-down-left",
	merge: "call-merge",
	roundabout: "rotate-left",
	stop: "flag",
};

export const DirectionList = ({ directions, header, onPress }) => (
	<SheetList
		query={{ data: directions }}
		keyExtractor={(_, index) => String(index)}
		header={header}
		empty={{
			icon: "navigate",
			title: "No written directions",
			message: "Plan this route again to get them.",
		}}
		ItemSeparatorComponent={Divider}
		renderItem={({ item }) => (
			<ListRow
				icon={MANEUVER_ICONS[item.kind]}
				tone={item.kind === "stop" ? "neutral" : "info"}
				title={item.instruction}
				isTitleUnclipped
				subtitle={joinDetails(
					formatMile(item.distanceFromOriginMi),
					item.distanceMi > 0 && `then ${formatMiles(Math.max(0.1, item.distanceMi))}`,
				)}
				trailing={null}
				onPress={() => onPress(item)}
			/>
		)}
	/>
);
