import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { StyleSheet } from "react-native";

import { AppText } from "../../components/AppText";
import { Avatar } from "../../components/Avatar";
import { Button } from "../../components/Button";
import { DriverName } from "../../components/DriverName";
import { PhotoViewer } from "../../components/PhotoViewer";
import { RemotePhoto } from "../../components/RemotePhoto";
import { Column, Row } from "../../components/Stacks";
import { Tag } from "../../components/Tag";
import { Touchable } from "../../components/Touchable";
import { usePalette } from "../../context/PaletteContext";
import { RADII } from "../../theme/metrics";
import { formatCount, joinDetails } from "../../utils/format";

const Photos = ({ photos }) => {
	const [openIndex, setOpenIndex] = useState(null);
	return (
		<Row isWrapping gap={6}>
			{photos.map((photo, index) => (
				<Touchable
					key={photo.id}
					label={`Open photo ${index + 1}`}
					onPress={() => setOpenIndex(index)}
				>
					<RemotePhoto path={photo.thumbnailUrl} style={styles.photo} />
				</Touchable>
			))}
			<PhotoViewer
				paths={photos.map(({ url }) => url)}
				index={openIndex}
				onIndexChange={setOpenIndex}
			/>
		</Row>
	);
};

/** What was reported, as its readers saw it. */
export const ReportedContent = ({ target }) => {
	const navigation = useNavigation();
	const { driver, locationName, rating, text, photos } = target;
	const isLocation = target.targetType === "location";
	return (
		<Column
			gap={8}
			style={[styles.content, { backgroundColor: usePalette().fieldBackground }]}
		>
			{driver && (
				<Touchable
					isSubtle
					hitSlop={6}
					onPress={() => navigation.navigate("Driver", { driverId: driver.id })}
				>
					<Row>
						<Avatar driver={driver} size={target.targetType === "user" ? 64 : 36} />
						<Column isFlexible>
							<DriverName driver={driver} />
						</Column>
						{target.isDriverSuspended && <Tag tone="error" label="Suspended" />}
					</Row>
				</Touchable>
			)}
			{locationName !== null && (
				<AppText variant={isLocation ? "itemTitle" : "secondary"}>
					{joinDetails(rating && formatCount(rating, "star"), locationName)}
				</AppText>
			)}
			{Boolean(text) && <AppText selectable>{text}</AppText>}
			{photos?.length > 0 && <Photos photos={photos} />}
			{isLocation && (
				<Button
					isCompact
					variant="secondary"
					icon="pencil"
					label="Edit location"
					onPress={() =>
						navigation.navigate("LocationEditor", { locationId: target.targetId })
					}
				/>
			)}
		</Column>
	);
};

const styles = StyleSheet.create({
	content: { padding: 12, borderRadius: RADII.field },
	photo: { width: 72, height: 72, borderRadius: 10 },
});
