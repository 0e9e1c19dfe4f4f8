import { useNavigation } from "@react-navigation/native";

import { IconButton } from "../../components/IconButton";
import { ListRow } from "../../components/ListRow";
import { PanelList } from "../../components/Panel";
import { SectionLabel } from "../../components/SectionLabel";
import { useRecentRoutesQuery } from "../../queries/trips";
import { formatAge, formatCount, formatMiles, joinDetails } from "../../utils/format";

const SHOWN_ROUTE_COUNT = 5;

const getTitle = ({ stops }) => `${stops[0].label} to ${stops.at(-1).label}`;

/** The latest plan between each two places. `onReuse` receives a route's stops. */
export const RecentRoutes = ({ onReuse }) => {
	const navigation = useNavigation();
	const allRoutes = useRecentRoutesQuery().data ?? [];
	const routes = allRoutes
		.filter(
			(route) => route === allRoutes.find((other) => getTitle(other) === getTitle(route)),
		)
		.slice(0, SHOWN_ROUTE_COUNT);
	return (
		routes.length > 0 && (
			<>
				<SectionLabel label="Recent" />
				<PanelList>
					{routes.map((route) => (
						<ListRow
							key={route.id}
							icon="map"
							tone="neutral"
							title={getTitle(route)}
							subtitle={joinDetails(
								formatMiles(route.distanceMi),
								route.stops.length > 2 && formatCount(route.stops.length - 2, "stop"),
								formatAge(route.createdAt),
							)}
							trailing={
								<IconButton
									variant="plain"
									tone="neutral"
									icon="repeat"
									label={`Plan again: ${getTitle(route)}`}
									onPress={() => onReuse(route.stops)}
								/>
							}
							onPress={() => navigation.navigate("Route", { routeId: route.id })}
						/>
					))}
				</PanelList>
			</>
		)
	);
};
