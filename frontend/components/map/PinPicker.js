import { useMutation } from "@tanstack/react-query";
import { useState } from "react";
import { StyleSheet, View } from "react-native";

import { SatelliteToggle } from "./SatelliteToggle";
import { useDriverPlace } from "../../hooks/useDriverPlace";
import { fetchNearestCity } from "../../queries/geocoding";
import { GUTTER } from "../../theme/metrics";
import { computeBoundsAround } from "../../utils/geometry";
import { Button } from "../Button";
import { FullScreenModal } from "../FullScreenModal";
import { IconButton } from "../IconButton";
import { Notice } from "../Notice";
import { PlacePicker } from "../PlacePicker";
import { Screen } from "../Screen";
import { MapCanvas } from "./MapCanvas";
import { MapPin } from "./MapPin";

const UNITED_STATES_BOUNDS = { south: 25, north: 49, west: -124, east: -67 };
const VIEW_RADIUS_MI = 4;

const describePin = async ({ lat, lng }) => {
	const city = await fetchNearestCity({ lat, lng }).catch(() => null);
	return { kind: "pin", label: city ? `Pin near ${city.label}` : "Map pin", lat, lng };
};

/** The content of a PinPicker. */
export const PinMap = ({ title = "Drop a pin", initialPosition, onSelect, onClose }) => {
	const { place } = useDriverPlace();
	const [pin, setPin] = useState(initialPosition);
	const [searchedPlace, setSearchedPlace] = useState(null);
	const [isSearchOpen, setIsSearchOpen] = useState(false);
	const [isSatellite, setIsSatellite] = useState(false);
	const namePin = useMutation({ mutationFn: describePin });
	const center = searchedPlace ?? initialPosition ?? place;
	const marker = {
		id: "pin",
		position: pin,
		label: "Your pin",
		element: <MapPin icon="location" />,
	};

	return (
		<Screen
			title={title}
			isScrollable={false}
			onBack={onClose}
			headerActions={
				<>
					<SatelliteToggle isSatellite={isSatellite} onChange={setIsSatellite} />
					<IconButton
						icon="search"
						label="Jump to a city"
						onPress={() => setIsSearchOpen(true)}
					/>
				</>
			}
			footer={
				<Button
					label="Use this spot"
					icon="location"
					disabled={!pin}
					isLoading={namePin.isPending}
					onPress={() => namePin.mutate(pin, { onSuccess: onSelect })}
				/>
			}
		>
			<MapCanvas
				bounds={
					center ? computeBoundsAround(center, VIEW_RADIUS_MI) : UNITED_STATES_BOUNDS
				}
				isSatellite={isSatellite}
				markers={pin ? [marker] : []}
				onPress={setPin}
			/>
			<View style={styles.hint}>
				<Notice
					icon="hand-left"
					message={pin ? "Tap again to move the pin." : "Tap the map to drop a pin."}
				/>
			</View>
			<PlacePicker
				title="Jump to a city"
				isOpen={isSearchOpen}
				onClose={() => setIsSearchOpen(false)}
				onSelect={setSearchedPlace}
			/>
		</Screen>
	);
};

/** Lets the driver tap a spot on the map. `onSelect` receives { kind: "pin", label, lat, lng }. */
export const PinPicker = ({ isOpen, onClose, onSelect, title, initialPosition }) => (
	<FullScreenModal isOpen={isOpen} onClose={onClose}>
		<PinMap
			title={title}
			initialPosition={initialPosition}
			onClose={onClose}
			onSelect={(place) => {
				onSelect(place);
				onClose();
			}}
		/>
	</FullScreenModal>
);

const styles = StyleSheet.create({
	hint: { margin: GUTTER, pointerEvents: "none" },
});
