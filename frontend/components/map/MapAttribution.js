import { Image } from "expo-image";
import { StyleSheet } from "react-native";

import { usePalette } from "../../context/PaletteContext";
import { useWebPage } from "../../hooks/useWebPage";
import { AppText } from "../AppText";
import { Row } from "../Stacks";
import { Touchable } from "../Touchable";

const MAPBOX_LINK = { text: "© Mapbox", url: "https://www.mapbox.com/about/maps/" };
const OSM_LINK = {
	text: "© OpenStreetMap",
	url: "https://www.openstreetmap.org/copyright",
};
const IMAGERY_LINK = { text: "© Maxar", url: "https://www.maxar.com/" };
const FEEDBACK_LINK = {
	text: "Improve this map",
	url: "https://www.mapbox.com/map-feedback/",
};
const LINK_HIT_SLOP = { top: 14, bottom: 14 };

/** The logo and links that https://docs.mapbox.com/help/dive-deeper/attribution/ requires. */
export const MapAttribution = ({ isSatellite }) => {
	const backgroundColor = usePalette().panelBackground;
	const openWebPage = useWebPage();
	const logoUrl = process.env.EXPO_PUBLIC_MAPBOX_LOGO_URL;
	const links = [MAPBOX_LINK, OSM_LINK, isSatellite && IMAGERY_LINK, FEEDBACK_LINK];

	return (
		<Row isWrapping gap={2} style={styles.attribution}>
			{Boolean(logoUrl) && (
				<Image
					source={logoUrl}
					accessibilityLabel="Mapbox"
					contentFit="contain"
					style={styles.logo}
				/>
			)}
			<Row isWrapping gap={0} style={[styles.links, { backgroundColor }]}>
				{links.filter(Boolean).map(({ text, url }) => (
					<Touchable
						key={url}
						role="link"
						hitSlop={LINK_HIT_SLOP}
						onPress={() => openWebPage(url)}
					>
						<AppText variant="secondary" maxFontSizeMultiplier={1} style={styles.text}>
							{text}
						</AppText>
					</Touchable>
				))}
			</Row>
		</Row>
	);
};

const styles = StyleSheet.create({
	attribution: { pointerEvents: "box-none" },
	logo: { width: 80, height: 20 },
	links: { flexShrink: 1, marginLeft: "auto", borderRadius: 6, opacity: 0.9 },
	// Below the theme's smallest size, at which the links would cover the map of a chat card.
	text: { fontSize: 10, lineHeight: 16, paddingHorizontal: 3 },
});
