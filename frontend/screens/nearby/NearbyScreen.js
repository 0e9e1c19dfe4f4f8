import { useIsFocused, useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { StyleSheet, View } from "react-native";

import { formatNearbyCount } from "./nearbyCount";
import { NearbyDriverRow } from "./NearbyDriverRow";
import { NearbyLocationPrompt } from "./NearbyLocationPrompt";
import { createNearbyMarkers } from "./nearbyMarkers";
import { AppText } from "../../components/AppText";
import { Button } from "../../components/Button";
import { Chip } from "../../components/Chip";
import { Icon } from "../../components/Icon";
import { MapPin } from "../../components/map/MapPin";
import { MapScreen } from "../../components/map/MapScreen";
import { SheetList } from "../../components/map/SheetList";
import { MenuSheet } from "../../components/MenuSheet";
import { ModalSheet } from "../../components/ModalSheet";
import { Divider } from "../../components/Panel";
import { Column, Row } from "../../components/Stacks";
import { usePalette } from "../../context/PaletteContext";
import { useDriverPlace } from "../../hooks/useDriverPlace";
import { useIsOnline } from "../../hooks/useIsOnline";
import {
	NEARBY_PRIVACY_TEXT,
	useNearbyVisibility,
} from "../../hooks/useNearbyVisibility";
import { NEARBY_RADIUS_MI, useNearbyQuery } from "../../queries/nearby";
import { computeBoundsAround } from "../../utils/geometry";
import { snapToGrid } from "../../utils/grid";
import { useScheduleMeetup } from "../meetups/useScheduleMeetup";

const SUGGESTED_INVITEE_COUNT = 3;
// Appended to a #RRGGBB color.
const FAINT_ALPHA = "14";
const OFFLINE_QUERY = { isPaused: true };

const VisibilityControl = () => {
	const { isVisible, isSaving, setVisible } = useNearbyVisibility();
	const [isSheetOpen, setIsSheetOpen] = useState(false);
	const hideDriver = () => {
		setIsSheetOpen(false);
		setVisible(false);
	};
	return (
		<View style={styles.visibility}>
			<Chip
				role="button"
				icon={isVisible ? "eye" : "eye-off"}
				label={isVisible ? "You’re visible" : "You’re hidden"}
				disabled={isSaving}
				onPress={() => (isVisible ? setIsSheetOpen(true) : setVisible(true))}
			/>
			<ModalSheet
				title="Who can see you"
				isOpen={isSheetOpen}
				onClose={() => setIsSheetOpen(false)}
			>
				<AppText tone="neutral">{NEARBY_PRIVACY_TEXT}</AppText>
				<Button
					label="Hide me and erase my position"
					icon="eye-off"
					onPress={hideDriver}
				/>
			</ModalSheet>
		</View>
	);
};

const ListHeading = ({ query }) => (
	<Column gap={2}>
		<AppText role="heading" variant="screenTitle">
			{query.data ? formatNearbyCount(query) : "Nearby"}
		</AppText>
		<Row gap={6}>
			<Icon name="lock-closed" size={15} tone="neutral" />
			<AppText variant="secondary">No one sees your exact position.</AppText>
		</Row>
	</Column>
);

const NearbyMap = ({ position }) => {
	const navigation = useNavigation();
	const { brand } = usePalette();
	const scheduleMeetup = useScheduleMeetup();
	const [cellMenu, setCellMenu] = useState({ isOpen: false, items: [] });
	const nearbyQuery = useNearbyQuery({ isWatched: useIsFocused() });
	// Old positions would pass for current ones.
	const query = useIsOnline() ? nearbyQuery : OFFLINE_QUERY;
	const items = query.data ?? [];
	const center = snapToGrid(position);

	const openProfile = ({ user }) => navigation.navigate("Driver", { driverId: user.id });
	const openCell = (cellItems) =>
		cellItems.length > 1
			? setCellMenu({ isOpen: true, items: cellItems })
			: openProfile(cellItems[0]);
	const inviteNearbyFriends = () =>
		scheduleMeetup(
			items
				.filter(({ isFriend }) => isFriend)
				.slice(0, SUGGESTED_INVITEE_COUNT)
				.map(({ user }) => user),
		);

	const map = {
		bounds: computeBoundsAround(center, NEARBY_RADIUS_MI * 0.85),
		circles: [
			{
				id: "range",
				center,
				radiusMi: NEARBY_RADIUS_MI,
				strokeColor: brand,
				fillColor: brand + FAINT_ALPHA,
			},
		],
		markers: [
			{
				id: "own",
				position: center,
				label: "You",
				zIndex: -1,
				element: <MapPin icon="navigate" />,
			},
			...createNearbyMarkers(items, openCell),
		],
	};

	return (
		<MapScreen
			map={map}
			sheetFraction={0.4}
			header={<VisibilityControl />}
			footer={
				<Button label="Schedule a meetup" icon="calendar" onPress={inviteNearbyFriends} />
			}
		>
			<SheetList
				query={query}
				header={<ListHeading query={query} />}
				keyExtractor={({ user }) => user.id}
				renderItem={({ item }) => <NearbyDriverRow item={item} />}
				ItemSeparatorComponent={Divider}
				placeholder={{ shape: "row" }}
				offlineMessage="Nearby needs signal to show who’s around."
				empty={{
					icon: "radio",
					title: "It’s quiet here",
					message:
						"Drivers show up when they turn Nearby on. Check again at your next stop.",
				}}
			/>
			<MenuSheet
				title="In this square mile"
				isOpen={cellMenu.isOpen}
				onClose={() => setCellMenu({ ...cellMenu, isOpen: false })}
				items={cellMenu.items.map((item) => ({
					key: item.user.id,
					label: item.user.displayName,
					icon: "person",
					description: item.isFriend && "Friend",
					onPress: () => openProfile(item),
				}))}
			/>
		</MapScreen>
	);
};

export const NearbyScreen = () => {
	const { position } = useDriverPlace();
	return position ? <NearbyMap position={position} /> : <NearbyLocationPrompt />;
};

const styles = StyleSheet.create({
	visibility: { marginLeft: "auto" },
});
