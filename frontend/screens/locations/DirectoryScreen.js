import { useRef, useState } from "react";
import { Keyboard, StyleSheet } from "react-native";

import { DirectoryChips } from "./DirectoryChips";
import { DirectoryHeading } from "./DirectoryHeading";
import { FilterModal } from "./FilterModal";
import { NO_FILTERS, countFilters } from "./filters";
import { useDirectoryMap } from "./useDirectoryMap";
import { useViewedLocations } from "./useViewedLocations";
import { AppText } from "../../components/AppText";
import { Button } from "../../components/Button";
import { SearchField } from "../../components/fields/SearchField";
import { IconButton } from "../../components/IconButton";
import { ListRow } from "../../components/ListRow";
import { LocationRow } from "../../components/LocationRow";
import {
	EXPANDED_INDEX,
	HALF_OPEN_INDEX,
	MapScreen,
} from "../../components/map/MapScreen";
import { SheetList } from "../../components/map/SheetList";
import { Notice } from "../../components/Notice";
import { Divider } from "../../components/Panel";
import { PlacePicker } from "../../components/PlacePicker";
import { PlacePrompt } from "../../components/PlacePrompt";
import { Screen } from "../../components/Screen";
import { useDebouncedValue } from "../../hooks/useDebouncedValue";
import { useDriverPlace } from "../../hooks/useDriverPlace";
import { usePlaceSearchQuery } from "../../queries/geocoding";
import { useLocationsQuery } from "../../queries/locations";
import { RADII } from "../../theme/metrics";
import { SERVICES, formatCredits } from "../../utils/locations";

const MIN_CITY_SEARCH_LENGTH = 3;

const CitySuggestion = ({ text, onSelect }) => {
	const isSearchable = text.length >= MIN_CITY_SEARCH_LENGTH;
	const city = usePlaceSearchQuery(isSearchable ? text : "").data?.[0];
	return (
		isSearchable &&
		city && (
			<ListRow
				icon="business"
				tone="neutral"
				title={`Look around ${city.label}`}
				onPress={() => onSelect(city)}
			/>
		)
	);
};

const describeEmptyList = ({ isLimited, onWiden, isFiltered, onClear }) => {
	const actions = [
		isLimited && { label: "Search farther", onPress: onWiden },
		isFiltered && { label: "Clear search and filters", onPress: onClear },
	];
	return {
		icon: "search",
		title: "Nothing found",
		message: isLimited
			? "No match close by. There may be one farther down the road."
			: "No place in the directory matches that.",
		action: actions.find(Boolean),
	};
};

const Directory = ({ navigation, preset, place }) => {
	const { position } = useDriverPlace();
	const sheetRef = useRef(null);
	const [sheetIndex, setSheetIndex] = useState(HALF_OPEN_INDEX);
	const [text, setText] = useState("");
	const [filters, setFilters] = useState({ ...NO_FILTERS, service: preset });
	const [sort, setSort] = useState(SERVICES[preset]?.sort ?? "distance");
	const [chosenCenter, setChosenCenter] = useState(null);
	const [openModal, setOpenModal] = useState(null);
	const center = chosenCenter ?? place;
	const search = { ...filters, q: useDebouncedValue(text.trim()) };
	// A name is searched everywhere, and an area's radius limits only a sorted list.
	const listSort = search.q ? "distance" : sort;
	const radiusMi = listSort === "distance" ? null : center.radiusMi;
	const searchQuery = useLocationsQuery({
		...search,
		sort: listSort,
		lat: center.lat,
		lng: center.lng,
		radiusMi,
	});
	const viewedLocations = useViewedLocations(center, search.q);
	const showsViewed =
		searchQuery.isPaused && !searchQuery.data && viewedLocations.length > 0;
	const query = showsViewed ? { data: viewedLocations } : searchQuery;

	const openLocation = ({ id }) => navigation.navigate("Location", { locationId: id });
	const { map, searchVisibleArea, releaseView } = useDirectoryMap({
		center,
		position,
		search,
		results: query.data ?? [],
		onOpen: openLocation,
		onSearchArea: setChosenCenter,
	});

	const changeText = (newText) => {
		setText(newText);
		releaseView();
	};
	const changeFilters = (newFilters) => {
		if (newFilters.service !== filters.service) {
			setSort(SERVICES[newFilters.service]?.sort ?? "distance");
		}
		setFilters(newFilters);
	};
	const chooseCenter = (newCenter) => {
		Keyboard.dismiss();
		setChosenCenter(newCenter.kind === "position" ? null : newCenter);
		changeText("");
	};
	const isExpanded = sheetIndex === EXPANDED_INDEX;

	const header = (
		<>
			<SearchField
				isFlexible
				placeholder="Stop, brand or city"
				shortPlaceholder="Stop or city"
				value={text}
				onChange={changeText}
			/>
			<IconButton
				icon="options-outline"
				label="Filters"
				badgeCount={countFilters(filters)}
				onPress={() => setOpenModal("filters")}
			/>
		</>
	);
	const searchAreaButton = searchVisibleArea && (
		<Button
			isCompact
			label="Search this area"
			icon="refresh"
			onPress={searchVisibleArea}
			style={styles.searchArea}
		/>
	);

	return (
		<>
			<MapScreen
				map={map}
				header={header}
				controls={
					<DirectoryChips
						filters={filters}
						firstService={preset}
						onChange={changeFilters}
					/>
				}
				floatingControl={searchAreaButton}
				sheetFraction={0.48}
				sheetRef={sheetRef}
				onSheetIndexChange={setSheetIndex}
			>
				<SheetList
					query={query}
					header={
						<>
							<DirectoryHeading
								query={query}
								center={center}
								sort={listSort}
								isExpanded={isExpanded}
								onSortChange={search.q || showsViewed ? null : setSort}
								onCenterPress={() => setOpenModal("center")}
								onExpandPress={() =>
									sheetRef.current.snapToIndex(
										isExpanded ? HALF_OPEN_INDEX : EXPANDED_INDEX,
									)
								}
							/>
							{showsViewed && (
								<Notice
									tone="neutral"
									icon="time"
									message="Places you opened before. Filters need signal."
								/>
							)}
							<CitySuggestion text={search.q} onSelect={chooseCenter} />
						</>
					}
					footer={
						query.data?.length > 0 && (
							<AppText variant="secondary">{formatCredits()}</AppText>
						)
					}
					placeholder={{ shape: "row", count: 5 }}
					offlineMessage="Searching needs signal. Places along your last route still open from the Trip tab."
					empty={describeEmptyList({
						isLimited: listSort !== "distance",
						onWiden: () => setSort("distance"),
						isFiltered: Boolean(search.q) || countFilters(filters) > 0,
						onClear: () => {
							changeText("");
							changeFilters(NO_FILTERS);
						},
					})}
					ItemSeparatorComponent={Divider}
					renderItem={({ item }) => (
						<LocationRow
							location={item}
							origin={center}
							isFuelList={filters.service === "fuel"}
							onPress={() => openLocation(item)}
						/>
					)}
				/>
			</MapScreen>
			<FilterModal
				isOpen={openModal === "filters"}
				filters={filters}
				onChange={changeFilters}
				onClose={() => setOpenModal(null)}
			/>
			<PlacePicker
				title="Look around"
				isOpen={openModal === "center"}
				onClose={() => setOpenModal(null)}
				onSelect={chooseCenter}
			/>
		</>
	);
};

/** The `preset` parameter is a key of SERVICES. */
export const DirectoryScreen = ({ navigation, route: { params } }) => {
	const { place } = useDriverPlace();
	const preset = params?.preset in SERVICES ? params.preset : null;
	return place ? (
		<Directory key={preset} navigation={navigation} preset={preset} place={place} />
	) : (
		<Screen title="Directory">
			<PlacePrompt />
		</Screen>
	);
};

const styles = StyleSheet.create({
	searchArea: { borderRadius: RADII.pill },
});
