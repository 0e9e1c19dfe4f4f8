import { useMemo, useRef, useState } from "react";
import { StyleSheet } from "react-native";
import { useSelector } from "react-redux";

import { CATEGORIES, findDriverMile } from "./corridor";
import { CorridorList } from "./CorridorList";
import { DayPlan } from "./DayPlan";
import { DirectionList } from "./DirectionList";
import { RouteActions, StopViewer } from "./RouteActions";
import { RouteHeading } from "./RouteHeading";
import {
	createItineraryMarkers,
	createLayerMarkers,
	createRestrictionMarker,
	createStopMarkers,
} from "./routeMarkers";
import { RouteSummary } from "./RouteSummary";
import { useAddStop } from "./useAddStop";
import { AppText } from "../../components/AppText";
import { Chip, ChipBar } from "../../components/Chip";
import { toggleValue } from "../../components/fields/ChoiceField";
import { Icon } from "../../components/Icon";
import {
	EXPANDED_INDEX,
	HALF_OPEN_INDEX,
	MapScreen,
	SheetContent,
} from "../../components/map/MapScreen";
import { SatelliteToggle } from "../../components/map/SatelliteToggle";
import { Panel } from "../../components/Panel";
import { QueryState } from "../../components/QueryState";
import { Screen } from "../../components/Screen";
import { usePalette } from "../../context/PaletteContext";
import { useCurrentTime } from "../../hooks/useCurrentTime";
import { useDriverPlace } from "../../hooks/useDriverPlace";
import { usePositionRefresh } from "../../hooks/usePositionRefresh";
import { useCorridorQuery, useItineraryQuery, useRouteQuery } from "../../queries/trips";
import { selectTripDraft } from "../../store/tripDraft";
import { RADII } from "../../theme/metrics";
import { computeBounds, computeBoundsAround, decodeGeometry } from "../../utils/geometry";
import { removeNearPrefix } from "../../utils/positions";

const FOCUS_RADIUS_MI = 1;
// Keeps the miles ahead within about a mile at highway speed.
const POSITION_INTERVAL_MS = 60_000;
const LAYERS = ["parking", "fuel", "scales", "stops"];

/** "Chicago" for "Near Chicago, IL". */
const shortenLabel = (label) => removeNearPrefix(label).replace(/, [A-Z]{2}$/, "");

const RouteTitle = ({ stops, onPress }) => (
	<Panel label="Show the whole route" onPress={onPress} style={styles.title}>
		<AppText variant="itemTitle" numberOfLines={1}>
			{shortenLabel(stops[0].label)}
		</AppText>
		<Icon name="arrow-forward" size={16} />
		<AppText variant="itemTitle" numberOfLines={1}>
			{shortenLabel(stops.at(-1).label)}
		</AppText>
	</Panel>
);

const LayerChips = ({ layers, onChange }) => (
	<ChipBar>
		{LAYERS.map((layer) => (
			<Chip
				key={layer}
				label={CATEGORIES[layer].label}
				icon={CATEGORIES[layer].icon}
				isSelected={layers.includes(layer)}
				onPress={() => onChange(toggleValue(layers, layer))}
			/>
		))}
	</ChipBar>
);

const RouteView = ({ navigation, route }) => {
	const palette = usePalette();
	const now = useCurrentTime();
	const sheetRef = useRef(null);
	const { position } = useDriverPlace();
	usePositionRefresh(POSITION_INTERVAL_MS);
	const { routeSchedules } = useSelector(selectTripDraft);
	const schedule = routeSchedules.find(({ routeId }) => routeId === route.id)?.schedule;
	// Both load with the route, whichever tab is open, so that they are there without signal.
	const corridorQuery = useCorridorQuery(route.id);
	const itineraryQuery = useItineraryQuery(route, schedule);
	const addStop = useAddStop(route, schedule);
	const [tab, setTab] = useState("route");
	const [layers, setLayers] = useState([]);
	const [isSatellite, setIsSatellite] = useState(false);
	const [focus, setFocus] = useState({ position: null });
	const [viewBounds, setViewBounds] = useState(null);
	const [viewedStop, setViewedStop] = useState(null);
	const positions = useMemo(
		() => decodeGeometry(route.displayGeometry),
		[route.displayGeometry],
	);
	const driverMile = useMemo(
		() => (position ? findDriverMile(positions, route.distanceMi, position) : null),
		[positions, route.distanceMi, position],
	);

	const showPosition = (focusPosition) => {
		setFocus({ position: focusPosition });
		sheetRef.current.snapToIndex(HALF_OPEN_INDEX);
	};
	const changeTab = (newTab) => {
		setTab(newTab);
		sheetRef.current.snapToIndex(EXPANDED_INDEX);
	};
	const openLocation = ({ id }) => navigation.navigate("Location", { locationId: id });
	const openItem = (item) =>
		item.location ? openLocation(item.location) : showPosition(item);
	const openPin = (item) =>
		item.location ? openLocation(item.location) : setFocus({ position: item });
	const openHours = () => {
		changeTab("plan");
		navigation.navigate("Hours", { routeId: route.id });
	};

	const bounds = focus.position
		? computeBoundsAround(focus.position, FOCUS_RADIUS_MI)
		: computeBounds(positions);
	const routeMarkers = [
		...createStopMarkers(route.stops, setViewedStop),
		...route.avoidedRestrictions.map(createRestrictionMarker),
		...createItineraryMarkers(itineraryQuery.data?.items ?? [], openPin),
	];
	const map = {
		bounds,
		focusKey: focus,
		isSatellite,
		onBoundsChange: setViewBounds,
		lines: [{ id: "route", positions, color: palette.brand, width: 5 }],
		markers: [
			...routeMarkers,
			...createLayerMarkers({
				locations: corridorQuery.data?.locations ?? [],
				layers,
				bounds: viewBounds ?? bounds,
				markers: routeMarkers,
				now,
				onPress: openLocation,
			}),
		],
	};
	const heading = (
		<RouteHeading
			route={route}
			itinerary={itineraryQuery.data}
			tab={tab}
			onTabChange={changeTab}
		/>
	);

	return (
		<>
			<MapScreen
				map={map}
				sheetRef={sheetRef}
				sheetFraction={0.42}
				header={
					<>
						<RouteTitle stops={route.stops} onPress={() => showPosition(null)} />
						<SatelliteToggle isSatellite={isSatellite} onChange={setIsSatellite} />
					</>
				}
				controls={<LayerChips layers={layers} onChange={setLayers} />}
				footer={
					<RouteActions
						itinerary={itineraryQuery.data}
						hasSchedule={Boolean(schedule)}
						onGatePress={() => setViewedStop(route.stops.at(-1))}
						onHoursPress={openHours}
					/>
				}
			>
				{tab === "route" && (
					<SheetContent>
						{heading}
						<RouteSummary
							route={route}
							posts={corridorQuery.data?.posts}
							onRestrictionPress={showPosition}
						/>
					</SheetContent>
				)}
				{tab === "plan" && (
					<SheetContent>
						{heading}
						<DayPlan
							query={itineraryQuery}
							schedule={schedule}
							onHoursPress={openHours}
							onItemPress={openItem}
							onLocationPress={openLocation}
						/>
					</SheetContent>
				)}
				{(tab === "fuel" || tab === "stops") && (
					<CorridorList
						key={tab}
						query={corridorQuery}
						header={heading}
						isFuel={tab === "fuel"}
						driverMile={driverMile}
						stops={route.stops}
						onOpen={openLocation}
						onAdd={addStop}
					/>
				)}
				{tab === "turns" && (
					<DirectionList
						directions={route.directions}
						header={heading}
						onPress={showPosition}
					/>
				)}
			</MapScreen>
			<StopViewer stops={route.stops} stop={viewedStop} onChange={setViewedStop} />
		</>
	);
};

export const RouteScreen = ({ navigation, route: { params } }) => {
	const routeQuery = useRouteQuery(params.routeId);
	return routeQuery.data ? (
		<RouteView navigation={navigation} route={routeQuery.data} />
	) : (
		<Screen title="Route">
			<QueryState
				query={routeQuery}
				offlineMessage="Only the last two routes that you opened work without signal."
			/>
		</Screen>
	);
};

const styles = StyleSheet.create({
	title: {
		flex: 1,
		minHeight: 44,
		paddingVertical: 0,
		paddingHorizontal: 12,
		borderRadius: RADII.field,
		flexDirection: "row",
		alignItems: "center",
		gap: 6,
	},
});
