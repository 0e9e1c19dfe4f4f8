import { useState } from "react";

import { useConfirmation } from "../../components/Confirmation";
import { IconButton } from "../../components/IconButton";
import { LocationPicker } from "../../components/LocationPicker";
import { MenuSheet } from "../../components/MenuSheet";
import { useSnackbar } from "../../components/Snackbar";
import { useAdapters } from "../../context/AdaptersContext";
import { useCurrentPlaceMutation } from "../../queries/geocoding";

const MAX_PHOTO_COUNT = 4;

/** `onSend(message, photos)` queues what the driver chose. */
export const AttachmentButton = ({
	recipientName,
	photoPicker: { pickPhotos, deniedSources },
	onSend,
}) => {
	const { systemSettings } = useAdapters();
	const requestConfirmation = useConfirmation();
	const { showError } = useSnackbar();
	const findPlace = useCurrentPlaceMutation();
	const [isMenuOpen, setIsMenuOpen] = useState(false);
	const [isPickerOpen, setIsPickerOpen] = useState(false);

	const sendPhotos = async (source) => {
		for (const photo of await pickPhotos(source, MAX_PHOTO_COUNT)) {
			onSend({ type: "image" }, [photo]);
		}
	};
	const offerSettings = async () => {
		const shouldOpen = await requestConfirmation({
			title: "Location is off for Haulpost",
			message: "Allow it in settings to share where you are.",
			confirmLabel: "Open settings",
			variant: "primary",
		});
		if (shouldOpen) {
			systemSettings.open();
		}
	};
	const sendPosition = async () => {
		const isConfirmed = await requestConfirmation({
			title: "Share your exact spot?",
			message: `${recipientName} will see where you are right now. It won’t follow you.`,
			confirmLabel: "Share my position",
			variant: "primary",
		});
		if (!isConfirmed) {
			return;
		}
		const { status, place } = await findPlace.mutateAsync();
		if (place) {
			onSend({ type: "location", body: place.label, lat: place.lat, lng: place.lng });
		} else if (status === "denied") {
			offerSettings();
		} else {
			showError({ code: "position_unavailable" });
		}
	};
	const createPhotoItem = (source, item) =>
		deniedSources.includes(source)
			? {
					...item,
					tone: "neutral",
					description: "Access is off. Tap to open settings.",
					onPress: systemSettings.open,
				}
			: { ...item, onPress: () => sendPhotos(source) };

	return (
		<>
			<IconButton
				icon="add"
				label="Attach"
				disabled={findPlace.isPending}
				onPress={() => setIsMenuOpen(true)}
			/>
			<MenuSheet
				title="Share"
				isOpen={isMenuOpen}
				onClose={() => setIsMenuOpen(false)}
				items={[
					createPhotoItem("library", { label: "Photos", icon: "images" }),
					createPhotoItem("camera", { label: "Camera", icon: "camera" }),
					{
						label: "My position",
						icon: "navigate",
						tone: "success",
						onPress: sendPosition,
					},
					{
						label: "A stop",
						description: "With its live parking and diesel price",
						icon: "truck",
						tone: "warning",
						onPress: () => setIsPickerOpen(true),
					},
				]}
			/>
			<LocationPicker
				title="Share a stop"
				isOpen={isPickerOpen}
				onClose={() => setIsPickerOpen(false)}
				onSelect={({ id, name, lat, lng }) =>
					onSend({ type: "place", locationId: id, body: name, lat, lng })
				}
			/>
		</>
	);
};
