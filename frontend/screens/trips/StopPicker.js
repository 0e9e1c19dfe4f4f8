import { useState } from "react";

import { EmptyState } from "../../components/EmptyState";
import { FullScreenModal } from "../../components/FullScreenModal";
import { ListRow } from "../../components/ListRow";
import { PinMap } from "../../components/map/PinPicker";
import { PanelList } from "../../components/Panel";
import { NO_PLACE_FOUND, PlaceSearch } from "../../components/PlacePicker";
import { SectionLabel } from "../../components/SectionLabel";
import { useDriverPlace } from "../../hooks/useDriverPlace";
import { useLocationsQuery } from "../../queries/locations";
import { formatMiles, joinDetails } from "../../utils/format";
import { LOCATION_TYPES, convertToStop } from "../../utils/locations";

// Few enough that directory results start above the keyboard.
const CITY_RESULT_COUNT = 4;
const DIRECTORY_RESULT_COUNT = 6;

const PinOption = ({ onPress }) => (
	<PanelList>
		<ListRow
			icon="pin"
			title="Drop a pin on the map"
			subtitle="Or paste coordinates into the search"
			onPress={onPress}
		/>
	</PanelList>
);

const DirectoryOptions = ({ searchText, hasNoPlaces, onSelect }) => {
	const { place } = useDriverPlace();
	const { data: locations } = useLocationsQuery({
		q: searchText,
		lat: place?.lat,
		lng: place?.lng,
		limit: DIRECTORY_RESULT_COUNT,
	});
	if (!locations?.length) {
		return locations && hasNoPlaces && <EmptyState {...NO_PLACE_FOUND} />;
	}
	return (
		<>
			<SectionLabel label="In the directory" />
			<PanelList>
				{locations.map((location) => (
					<ListRow
						key={location.id}
						icon={LOCATION_TYPES[location.type].icon}
						tone={LOCATION_TYPES[location.type].tone}
						title={location.name}
						subtitle={joinDetails(
							place && formatMiles(location.distanceMi),
							location.address,
						)}
						trailing={null}
						onPress={() => onSelect(convertToStop(location))}
					/>
				))}
			</PanelList>
		</>
	);
};

/**
 * A PlacePicker that also offers directory locations and a map pin. The map shares the modal,
 * because iOS leaves the outer of two nested modals on screen when both close at once.
 */
export const StopPicker = ({ isOpen, onClose, onSelect, ...props }) => {
	const [isMapOpen, setIsMapOpen] = useState(false);
	const [wasOpen, setWasOpen] = useState(isOpen);
	// The map stays while the modal fades out, and each opening starts with the search.
	if (isOpen !== wasOpen) {
		setWasOpen(isOpen);
		setIsMapOpen(isMapOpen && !isOpen);
	}
	const closeMap = () => setIsMapOpen(false);
	const selectStop = (stop) => {
		onSelect(stop);
		onClose();
	};
	const renderMoreOptions = (options) =>
		options.searchText === "" ? (
			<PinOption onPress={() => setIsMapOpen(true)} />
		) : (
			<DirectoryOptions {...options} />
		);

	return (
		<FullScreenModal isOpen={isOpen} onClose={isMapOpen ? closeMap : onClose}>
			{isMapOpen ? (
				<PinMap onClose={closeMap} onSelect={selectStop} />
			) : (
				<PlaceSearch
					placeholder="City, address or truck stop"
					shortPlaceholder="City, address or stop"
					maxCityCount={CITY_RESULT_COUNT}
					renderMoreOptions={renderMoreOptions}
					onClose={onClose}
					onSelect={selectStop}
					{...props}
				/>
			)}
		</FullScreenModal>
	);
};
