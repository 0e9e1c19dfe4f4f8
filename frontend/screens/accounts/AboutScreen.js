import { StyleSheet } from "react-native";

import { AppText } from "../../components/AppText";
import { BrandMark } from "../../components/BrandMark";
import { ListRow } from "../../components/ListRow";
import { Notice } from "../../components/Notice";
import { PanelList } from "../../components/Panel";
import { Screen } from "../../components/Screen";
import { SectionLabel } from "../../components/SectionLabel";
import { Column } from "../../components/Stacks";
import { useWebPage } from "../../hooks/useWebPage";
import PACKAGE from "../../package.json";

const CREDITS = [
	{
		title: "© OpenStreetMap contributors",
		subtitle: "Roads, limits and stops · ODbL",
		url: "https://www.openstreetmap.org/copyright",
	},
	{
		title: "© Mapbox, © Maxar",
		subtitle: "Maps and satellite",
		url: "https://www.mapbox.com/about/maps/",
	},
	{
		title: "Open-Meteo",
		subtitle: "Weather · CC BY 4.0",
		url: "https://open-meteo.com/",
	},
	{
		title: "GeoNames",
		subtitle: "Cities and ZIP codes · CC BY 4.0",
		url: "https://www.geonames.org/",
	},
	{
		title: "US Department of Transportation",
		subtitle: "Public truck parking",
		url: "https://www.bts.gov/ntad",
	},
	{
		title: "All The Places",
		subtitle: "Chain locations · CC0",
		url: "https://www.alltheplaces.xyz/",
	},
	{
		title: "Overture Maps Foundation",
		subtitle: "Shops and services · CDLA Permissive 2.0",
		url: "https://overturemaps.org/",
	},
];

export const AboutScreen = () => {
	const openWebPage = useWebPage();
	return (
		<Screen title="About">
			<Column gap={4} style={styles.brand}>
				<BrandMark size={72} />
				<AppText variant="tabTitle">Haulpost</AppText>
				<AppText variant="secondary">Version {PACKAGE.version}</AppText>
			</Column>
			<Notice
				tone="warning"
				message="Posted signs and your permit always come before any route in this app."
			/>
			<SectionLabel label="Data credits" />
			<PanelList>
				{CREDITS.map(({ url, ...credit }) => (
					<ListRow key={url} role="link" onPress={() => openWebPage(url)} {...credit} />
				))}
			</PanelList>
		</Screen>
	);
};

const styles = StyleSheet.create({
	brand: { alignItems: "center", paddingVertical: 8 },
});
