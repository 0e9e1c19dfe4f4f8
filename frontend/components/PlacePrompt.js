import { useState } from "react";

import { Button } from "./Button";
import { EmptyState } from "./EmptyState";
import { LoadingPlaceholder } from "./LoadingPlaceholder";
import { PlacePicker } from "./PlacePicker";
import { useAdapters } from "../context/AdaptersContext";
import { useDriverPlace } from "../hooks/useDriverPlace";

const MESSAGES = {
	undetermined: "Share your position, or type a city or ZIP.",
	denied: "Location is off for Haulpost. Type a city or ZIP instead.",
	unavailable: "Your phone can’t find you right now. Type a city or ZIP instead.",
};

/** Asks for the driver's place, on a screen that cannot work without one. */
export const PlacePrompt = () => {
	const { systemSettings } = useAdapters();
	const { status, requestPosition, saveTypedPlace } = useDriverPlace();
	const [isPickerOpen, setIsPickerOpen] = useState(false);

	if (status === "loading") {
		return <LoadingPlaceholder />;
	}
	const isDenied = status === "denied";
	return (
		<>
			<EmptyState icon="location" title="Where are you?" message={MESSAGES[status]} />
			{!isDenied && (
				<Button label="Use my position" icon="navigate" onPress={requestPosition} />
			)}
			<Button
				label="Enter a city or ZIP"
				variant={isDenied ? "primary" : "secondary"}
				onPress={() => setIsPickerOpen(true)}
			/>
			{isDenied && (
				<Button label="Open settings" variant="link" onPress={systemSettings.open} />
			)}
			<PlacePicker
				title="Where are you?"
				isOpen={isPickerOpen}
				onClose={() => setIsPickerOpen(false)}
				onSelect={saveTypedPlace}
			/>
		</>
	);
};
