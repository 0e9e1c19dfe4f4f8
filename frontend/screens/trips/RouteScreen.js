import { useMemo, useRef, useState } from "react";
import { StyleSheet } from "react-native";

import { RESTRICTION_STYLES, formatPostedLimit } from "./restrictions";
import { RouteSummary } from "./RouteSummary";
import { AppText } from "../../components/AppText";
import { Icon } from "../../components/Icon";
import { MapPin } from "../../components/map/MapPin";
import { MapScreen, SheetContent } from "../../components/map/MapScreen";
import { Panel } from "../../components/Panel";
import { QueryState } from "../../components/QueryState";
import { usePalette } from "../../context/PaletteContext";
import { useRouteQuery } from "../../queries/trips";
import { RADII } from "../../theme/metrics";
import { computeBounds, computeBoundsAround, decodeGeometry } from "../../utils/geometry";

const RESTRICTION_VIEW_RADIUS_MI = 1;

const createStopMarker = (stop, index) => ({
	id: `stop-${index}`,
	position: stop,
	label: stop.label,
	zIndex: 2,
	element: index === 0 ? <MapPin icon="navigate" /> : <MapPin icon="flag" fill="black" />,
});

const createRestrictionMarker = (restriction) => {
	const { icon, fill } = RESTRICTION_STYLES[restriction.kind];
	const text = formatPostedLimit(restriction);
	return {
		id: restriction.note,
		position: restriction,
		label: restriction.note,
		element: <MapPin icon={text ? undefined : icon} text={text} fill={fill} />,
	};
};

export const RouteScreen = ({ route: { params } }) => {
	const palette = usePalette();
	const sheetRef = useRef(null);
	const [focus, setFocus] = useState(null);
	const routeQuery = useRouteQuery(params.routeId);
	const route = routeQuery.data;
	const positions = useMemo(() => route && decodeGeometry(route.geometry), [route]);

	const showRestriction = (restriction) => {
		setFocus(restriction);
		sheetRef.current.snapToIndex(1);
	};

	const map = route && {
		bounds: focus
			? computeBoundsAround(focus, RESTRICTION_VIEW_RADIUS_MI)
			: computeBounds(positions),
		lines: [{ id: "route", positions, color: palette.brand, width: 5 }],
		markers: [
			...route.stops.map(createStopMarker),
			...route.avoidedRestrictions.map(createRestrictionMarker),
		],
	};
	const header = route && (
		<Panel
			label="Show the whole route"
			onPress={() => setFocus(null)}
			style={styles.title}
		>
			<AppText variant="itemTitle" numberOfLines={1}>
				{route.stops[0].label}
			</AppText>
			<Icon name="arrow-forward" size={16} />
			<AppText variant="itemTitle" numberOfLines={1}>
				{route.stops.at(-1).label}
			</AppText>
		</Panel>
	);

	return (
		<MapScreen map={map} header={header} sheetRef={sheetRef}>
			<SheetContent>
				<QueryState query={routeQuery} placeholder={{ shape: "row" }}>
					{() => <RouteSummary route={route} onRestrictionPress={showRestriction} />}
				</QueryState>
			</SheetContent>
		</MapScreen>
	);
};

const styles = StyleSheet.create({
	title: {
		flex: 1,
		minHeight: 44,
		paddingVertical: 0,
		borderRadius: RADII.field,
		flexDirection: "row",
		alignItems: "center",
		gap: 6,
	},
});
