import { useState } from "react";

import { BackButton } from "./BackButton";
import { SearchField } from "./fields/SearchField";
import { FullScreenModal } from "./FullScreenModal";
import { LocationRow } from "./LocationRow";
import { PagedPanelList } from "./PagedPanelList";
import { HeaderBar, Screen } from "./Screen";
import { SectionLabel } from "./SectionLabel";
import { useDebouncedValue } from "../hooks/useDebouncedValue";
import { useDriverPlace } from "../hooks/useDriverPlace";
import { useLocationsQuery } from "../queries/locations";

const LocationSearch = ({ title, filters, onSelect, onClose }) => {
	const { status, place } = useDriverPlace();
	const [text, setText] = useState("");
	const q = useDebouncedValue(text.trim());
	const locationsQuery = useLocationsQuery(
		{ ...filters, q, lat: place?.lat, lng: place?.lng },
		{ enabled: status !== "loading" },
	);
	const header = (
		<HeaderBar>
			<BackButton onPress={onClose} />
			<SearchField
				isFlexible
				placeholder="Stop, brand or city"
				value={text}
				onChange={setText}
			/>
		</HeaderBar>
	);
	return (
		<Screen header={header} isScrollable={false}>
			<PagedPanelList
				query={locationsQuery}
				header={<SectionLabel label={title} />}

				offlineMessage="Searching the directory needs signal."
				empty={{
					icon: "search",
					title: "No place found",
					message: "Try the chain’s name, or the town that it’s in.",
				}}
				renderRow={(location) => (
					<LocationRow
						location={location}
						origin={place}
						onPress={() => onSelect(location)}
					/>
				)}
			/>
		</Screen>
	);
};

/** Lets the driver pick a directory location, nearest first. `onSelect` receives the location. */
export const LocationPicker = ({
	isOpen,
	onClose,
	onSelect,
	title = "Choose a place",
	filters,
}) => (
	<FullScreenModal isOpen={isOpen} onClose={onClose}>
		<LocationSearch
			title={title}
			filters={filters}
			onClose={onClose}
			onSelect={(location) => {
				onSelect(location);
				onClose();
			}}
		/>
	</FullScreenModal>
);
