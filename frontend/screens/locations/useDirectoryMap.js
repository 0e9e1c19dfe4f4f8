import { useState } from "react";

import { createLocationMarker, findCheapest } from "../../components/map/locationMarkers";
import { MapPin } from "../../components/map/MapPin";
import { useCurrentTime } from "../../hooks/useCurrentTime";
import { useDebouncedValue } from "../../hooks/useDebouncedValue";
import { useLocationMarkersQuery } from "../../queries/locations";
import { formatCount, formatNumber } from "../../utils/format";
import {
	computeBounds,
	computeBoundsAround,
	computeCenter,
	computeDistanceMi,
} from "../../utils/geometry";

const FRAMED_RESULT_COUNT = 6;
const MIN_VIEW_RADIUS_MI = 4;
const MAX_AREA_RADIUS_MI = 250;
// A cluster that is smaller than this does not come apart at any zoom.
const MIN_CLUSTER_SPAN_MI = 0.03;
// The map counts as moved beyond this share of its visible radius.
const MOVED_FRACTION = 0.3;

const listCorners = ({ south, north, west, east }) => [
	{ lat: south, lng: west },
	{ lat: north, lng: east },
];

const clampBounds = ({ south, north, west, east }) => ({
	south: Math.max(south, -90),
	north: Math.min(north, 90),
	west: Math.max(west, -180),
	east: Math.min(east, 180),
});

const describeArea = (bounds) => ({
	...computeCenter(bounds),
	kind: "area",
	radiusMi: Math.min(MAX_AREA_RADIUS_MI, computeDistanceMi(...listCorners(bounds)) / 2),
});

/**
 * The directory's map frames the first results until the driver takes over, and its markers follow
 * the view. `searchVisibleArea` is present once the view has left the area of the list.
 */
export const useDirectoryMap = ({
	center,
	position,
	search,
	results,
	onOpen,
	onSearchArea,
}) => {
	const now = useCurrentTime();
	const [view, setView] = useState(null);
	const [heldBounds, setHeldBounds] = useState(null);
	const markersQuery = useLocationMarkersQuery(
		search,
		useDebouncedValue(view?.bounds, 150),
	);
	const { locations = [], clusters = [] } = markersQuery.data ?? {};

	const resultBounds = computeBounds([
		...listCorners(computeBoundsAround(center, MIN_VIEW_RADIUS_MI)),
		...results.slice(0, FRAMED_RESULT_COUNT),
	]);
	const bounds = heldBounds ?? resultBounds;
	const listCenter = center.kind === "area" ? center : computeCenter(resultBounds);
	const isMoved =
		view &&
		computeDistanceMi(view.area, listCenter) > view.area.radiusMi * MOVED_FRACTION;

	const searchArea = (area) => {
		setHeldBounds(bounds);
		onSearchArea(area);
	};
	const openCluster = (cluster) => {
		const spanMi = computeDistanceMi(...listCorners(cluster));
		if (spanMi < MIN_CLUSTER_SPAN_MI) {
			searchArea({ ...describeArea(cluster), radiusMi: 1 });
		} else {
			setHeldBounds(computeBoundsAround(computeCenter(cluster), spanMi / 2));
		}
	};

	// The best result keeps its own pin, even where it lies inside a cluster.
	const pinnedLocations = [
		...results.slice(0, 1),
		...locations.filter(({ id }) => id !== results[0]?.id),
	];
	const cheapest = findCheapest(results, now);
	const services = search.service ? [search.service] : ["fuel", "parking", "scales"];
	const markers = [
		...pinnedLocations.map((location) =>
			createLocationMarker(location, {
				services,
				isCheapest: location.id === cheapest?.id,
				now,
				onPress: onOpen,
			}),
		),
		...clusters.map((cluster) => ({
			id: `cluster-${cluster.id}`,
			position: cluster,
			label: formatCount(cluster.count, "place"),
			element: <MapPin text={formatNumber(cluster.count)} fill="black" />,
			onPress: () => openCluster(cluster),
		})),
		position && {
			id: "driver",
			position,
			label: "You are here",
			zIndex: -1,
			element: <MapPin icon="navigate" />,
		},
	].filter(Boolean);

	return {
		map: {
			bounds,
			markers,
			onBoundsChange: (wholeBounds, visibleBounds) =>
				setView({ bounds: clampBounds(wholeBounds), area: describeArea(visibleBounds) }),
		},
		searchVisibleArea: isMoved ? () => searchArea(view.area) : undefined,
		releaseView: () => setHeldBounds(null),
	};
};
