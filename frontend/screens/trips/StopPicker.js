import { useState } from "react";

import { EmptyState } from "../../components/EmptyState";
import { ListRow } from "../../components/ListRow";
import { PinPicker } from "../../components/map/PinPicker";
import { PanelList } from "../../components/Panel";
import { NO_PLACE_FOUND, PlacePicker } from "../../components/PlacePicker";
import { SectionLabel } from "../../components/SectionLabel";
import { useDriverPlace } from "../../hooks/useDriverPlace";
import { useLocationsQuery } from "../../queries/locations";
import { formatMiles, joinDetails } from "../../utils/format";
import { LOCATION_TYPES, convertToStop } from "../../utils/locations";

const DIRECTORY_RESULT_COUNT = 6;

const PinOption = ({ onSelect }) => {
	const [isOpen, setIsOpen] = useState(false);
	return (
		<>
			<PanelList>
				<ListRow
					icon="pin"
					title="Drop a pin on the map"
					subtitle="Or paste coordinates into the search"
					onPress={() => setIsOpen(true)}
				/>
			</PanelList>
			<PinPicker isOpen={isOpen} onClose={() => setIsOpen(false)} onSelect={onSelect} />
		</>
	);
};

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

/** A PlacePicker that also offers directory locations and a map pin. */
export const StopPicker = (props) => (
	<PlacePicker
		placeholder="City, address or truck stop"
		renderMoreOptions={(options) =>
			options.searchText === "" ? (
				<PinOption {...options} />
			) : (
				<DirectoryOptions {...options} />
			)
		}
		{...props}
	/>
);
