import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "../../components/AppText";
import { LiveStatusTags } from "../../components/LiveStatusTags";
import { MapSnapshot } from "../../components/map/MapSnapshot";
import { usePanelStyle } from "../../components/Panel";
import { PhotoViewer } from "../../components/PhotoViewer";
import { LocalPhoto, RemotePhoto } from "../../components/RemotePhoto";
import { Column } from "../../components/Stacks";
import { Touchable } from "../../components/Touchable";
import { usePalette } from "../../context/PaletteContext";
import { RADII } from "../../theme/metrics";

const CARD_WIDTH = 264;
const CARD_PADDING = 4;

const TextContent = ({ message, isOwn, style }) => {
	const palette = usePalette();
	const ownColors = { backgroundColor: palette.brand, borderColor: palette.brand };
	return (
		<View style={[style, styles.text, isOwn && ownColors]}>
			<AppText selectable color={isOwn ? palette.onFill : undefined}>
				{message.body}
			</AppText>
		</View>
	);
};

const PhotoContent = ({ message: { photoUrl, queuedItem }, style }) => {
	const [viewerIndex, setViewerIndex] = useState(null);
	const photoStyle = [styles.photo, { backgroundColor: usePalette().fieldBackground }];
	if (queuedItem) {
		return (
			<View style={[style, styles.card]}>
				<LocalPhoto photo={queuedItem.photos[0]} style={photoStyle} />
			</View>
		);
	}
	return (
		<>
			<Touchable
				isSubtle
				label="Open photo"
				onPress={() => setViewerIndex(0)}
				style={[style, styles.card]}
			>
				<RemotePhoto path={`${photoUrl}/thumbnail`} style={photoStyle} />
			</Touchable>
			<PhotoViewer
				paths={[photoUrl]}
				index={viewerIndex}
				onIndexChange={setViewerIndex}
			/>
		</>
	);
};

/** A shared position, or a directory location with its live status. */
const PlaceContent = ({ message, style }) => {
	const navigation = useNavigation();
	const { type, body, locationId, lat, lng } = message;
	const isPosition = type === "location";
	const label = body || (isPosition ? "Shared position" : "Shared place");
	const openPlace = () =>
		locationId
			? navigation.navigate("Location", { locationId })
			: navigation.navigate("SharedPosition", { label, lat, lng });
	return (
		<Touchable isSubtle onPress={openPlace} style={[style, styles.card]}>
			{typeof lat === "number" && (
				<MapSnapshot
					position={message}
					label={label}
					icon={isPosition ? "navigate" : "truck"}
					height={110}
					style={styles.map}
				/>
			)}
			<Column gap={5} style={styles.caption}>
				<AppText variant="itemTitle">{label}</AppText>
				{isPosition && Boolean(body) && (
					<AppText variant="secondary">Shared position</AppText>
				)}
				{locationId && <LiveStatusTags locationId={locationId} />}
			</Column>
		</Touchable>
	);
};

const CONTENTS = {
	text: TextContent,
	image: PhotoContent,
	location: PlaceContent,
	place: PlaceContent,
};

/** A message's bubble. The last one of a run has a pointed corner on its sender's side. */
export const MessageContent = ({ message, isOwn, endsRun }) => {
	const Content = CONTENTS[message.type] ?? TextContent;
	const tailStyle = isOwn ? styles.ownTail : styles.otherTail;
	return (
		<Content
			message={message}
			isOwn={isOwn}
			style={[usePanelStyle(), styles.bubble, endsRun && tailStyle]}
		/>
	);
};

const styles = StyleSheet.create({
	bubble: { maxWidth: "82%" },
	ownTail: { borderBottomRightRadius: 6 },
	otherTail: { borderBottomLeftRadius: 6 },
	text: { paddingHorizontal: 14, paddingVertical: 9 },
	card: { width: CARD_WIDTH, maxWidth: "100%", padding: CARD_PADDING },
	photo: { aspectRatio: 1.5, borderRadius: RADII.panel - CARD_PADDING },
	map: { borderRadius: RADII.panel - CARD_PADDING },
	caption: { paddingHorizontal: 9, paddingVertical: 8 },
});
