import { useState } from "react";

import { BackButton } from "./BackButton";
import { SearchField } from "./fields/SearchField";
import { FullScreenModal } from "./FullScreenModal";
import { ListRow } from "./ListRow";
import { Notice } from "./Notice";
import { PanelList } from "./Panel";
import { QueryState } from "./QueryState";
import { HeaderBar, Screen } from "./Screen";
import { SectionLabel } from "./SectionLabel";
import { useAdapters } from "../context/AdaptersContext";
import { useDebouncedValue } from "../hooks/useDebouncedValue";
import { useCurrentPlaceMutation, usePlaceSearchQuery } from "../queries/geocoding";

const PLACE_ICONS = {
	city: "business",
	zip: "mail",
	address: "home",
	coordinates: "locate",
};

export const NO_PLACE_FOUND = {
	icon: "search",
	title: "No place found",
	message: "Check the spelling, or add the state: “Dallas, TX”.",
};

const CurrentPositionOption = ({ onSelect }) => {
	const { systemSettings } = useAdapters();
	const currentPlace = useCurrentPlaceMutation();
	const status = currentPlace.data?.status;
	return (
		<>
			<PanelList>
				<ListRow
					icon="navigate"
					title={currentPlace.isPending ? "Finding you…" : "Use my current position"}
					disabled={currentPlace.isPending}
					onPress={() =>
						currentPlace.mutate(undefined, {
							onSuccess: ({ place }) => place && onSelect(place),
						})
					}
				/>
			</PanelList>
			{status === "denied" && (
				<Notice
					tone="warning"
					message="Location is off for Haulpost. Type a city or ZIP instead."
					action={{ label: "Open settings", onPress: systemSettings.open }}
				/>
			)}
			{status === "unavailable" && (
				<Notice
					tone="warning"
					message="Your phone can’t find you. Type a city or ZIP instead."
				/>
			)}
		</>
	);
};

/**
 * The content of a PlacePicker.
 * `renderMoreOptions({ searchText, hasNoPlaces, onSelect })` adds choices, and the empty state.
 */
export const PlaceSearch = ({
	title,
	placeholder = "City or ZIP code",
	shortPlaceholder,
	maxCityCount = Infinity,
	renderMoreOptions,
	onSelect,
	onClose,
}) => {
	const [text, setText] = useState("");
	const searchText = useDebouncedValue(text.trim(), 150);
	const searchQuery = usePlaceSearchQuery(searchText);
	const header = (
		<HeaderBar>
			<BackButton onPress={onClose} />
			<SearchField
				autoFocus
				isFlexible
				placeholder={placeholder}
				shortPlaceholder={shortPlaceholder}
				value={text}
				onChange={setText}
			/>
		</HeaderBar>
	);
	return (
		<Screen header={header}>
			<SectionLabel label={title} />
			{searchText === "" ? (
				<CurrentPositionOption onSelect={onSelect} />
			) : (
				<QueryState
					query={searchQuery}
					placeholder={{ shape: "row" }}
					offlineMessage="Searching for a place needs signal."
					empty={renderMoreOptions ? undefined : NO_PLACE_FOUND}
				>
					{(places) =>
						places.length > 0 && (
							<PanelList>
								{places
									.filter(({ kind }, index) => kind !== "city" || index < maxCityCount)
									.map((place) => (
										<ListRow
											key={place.label}
											icon={PLACE_ICONS[place.kind]}
											tone="neutral"
											title={place.label}
											trailing={null}
											onPress={() => onSelect(place)}
										/>
									))}
							</PanelList>
						)
					}
				</QueryState>
			)}
			{renderMoreOptions?.({
				searchText,
				hasNoPlaces: searchQuery.data?.length === 0,
				onSelect,
			})}
		</Screen>
	);
};

/** Lets the driver search for a place. `onSelect` receives { kind, label, lat, lng }. */
export const PlacePicker = ({ isOpen, onClose, onSelect, ...props }) => (
	<FullScreenModal isOpen={isOpen} onClose={onClose}>
		<PlaceSearch
			{...props}
			onClose={onClose}
			onSelect={(place) => {
				onSelect(place);
				onClose();
			}}
		/>
	</FullScreenModal>
);
