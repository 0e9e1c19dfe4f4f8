import { useState } from "react";

import { Button } from "../../components/Button";
import { EmptyState } from "../../components/EmptyState";
import { LoadingPlaceholder } from "../../components/LoadingPlaceholder";
import { Notice } from "../../components/Notice";
import { PlacePicker } from "../../components/PlacePicker";
import { Screen } from "../../components/Screen";
import { useAdapters } from "../../context/AdaptersContext";
import { useDriverPlace } from "../../hooks/useDriverPlace";

const PROMPTS = {
	undetermined: {
		title: "See who’s around",
		message:
			"Nearby needs your position. Only the square mile you’re in leaves your phone, and looking doesn’t make you visible.",
	},
	unavailable: {
		tone: "warning",
		title: "Your phone can’t find you",
		message: "Check that location services are on, or try again in the open.",
	},
	denied: {
		tone: "warning",
		title: "Nearby stays off",
		message:
			"Location is off for Haulpost. Type a city or ZIP, and parking, fuel and weather still work.",
	},
};

/** Nearby without a position. A typed city serves the rest of the app, never Nearby. */
export const NearbyLocationPrompt = () => {
	const { systemSettings } = useAdapters();
	const { status, place, requestPosition, saveTypedPlace } = useDriverPlace();
	const [isPickerOpen, setIsPickerOpen] = useState(false);
	const footer =
		status === "denied" ? (
			<>
				<Button label="Enter a city or ZIP" onPress={() => setIsPickerOpen(true)} />
				<Button label="Open settings" variant="secondary" onPress={systemSettings.open} />
			</>
		) : (
			<Button label="Use my position" icon="navigate" onPress={requestPosition} />
		);

	return (
		<Screen title="Nearby" footer={status !== "loading" && footer}>
			{status === "loading" ? (
				<LoadingPlaceholder shape="row" />
			) : (
				<EmptyState icon="location" {...PROMPTS[status]} />
			)}
			{place?.label && (
				<Notice tone="success" message={`The rest of the app uses ${place.label}.`} />
			)}
			<PlacePicker
				title="Where are you?"
				isOpen={isPickerOpen}
				onClose={() => setIsPickerOpen(false)}
				onSelect={saveTypedPlace}
			/>
		</Screen>
	);
};
