import { useState } from "react";

import { Button } from "../../components/Button";
import { SearchField } from "../../components/fields/SearchField";
import { ListRow } from "../../components/ListRow";
import { PagedPanelList } from "../../components/PagedPanelList";
import { Screen } from "../../components/Screen";
import { SegmentedControl } from "../../components/SegmentedControl";
import { useDebouncedValue } from "../../hooks/useDebouncedValue";
import { useDriverPlace } from "../../hooks/useDriverPlace";
import { useLocationsQuery } from "../../queries/locations";
import { useHiddenLocationsQuery } from "../../queries/moderation";
import { joinDetails } from "../../utils/format";
import { LOCATION_TYPES } from "../../utils/locations";
import { listOptions } from "../../utils/options";
import { formatCoordinates } from "../../utils/positions";

const VIEWS = listOptions({ listed: "Listed", hidden: "Hidden" });
const EMPTY_STATES = {
	listed: {
		icon: "search",
		title: "No location found",
		message: "Check the spelling, or add it.",
	},
	hidden: {
		icon: "eye",
		title: "Nothing is hidden",
		message: "Hide a location from its editor.",
	},
};

export const ManagedLocationsScreen = ({ navigation }) => {
	const [view, setView] = useState("listed");
	const [text, setText] = useState("");
	const { place } = useDriverPlace();
	const queries = {
		listed: useLocationsQuery({
			q: useDebouncedValue(text.trim()),
			lat: place?.lat,
			lng: place?.lng,
		}),
		hidden: useHiddenLocationsQuery(),
	};

	const renderLocation = (location) => {
		const { label, icon, tone } = LOCATION_TYPES[location.type];
		return (
			<ListRow
				icon={icon}
				tone={tone}
				title={location.name}
				subtitle={joinDetails(label, location.address ?? formatCoordinates(location))}
				onPress={() => navigation.navigate("LocationEditor", { locationId: location.id })}
			/>
		);
	};

	return (
		<Screen
			title="Locations"
			isScrollable={false}
			footer={
				<Button
					icon="add"
					label="Add a location"
					onPress={() => navigation.navigate("LocationEditor")}
				/>
			}
		>
			<PagedPanelList
				query={queries[view]}
				renderRow={renderLocation}

				empty={EMPTY_STATES[view]}
				header={
					<>
						<SegmentedControl options={VIEWS} value={view} onChange={setView} />
						{view === "listed" && (
							<SearchField
								placeholder="Name, brand or city"
								value={text}
								onChange={setText}
							/>
						)}
					</>
				}
			/>
		</Screen>
	);
};
