import { Image } from "expo-image";
import { StyleSheet, View } from "react-native";
import Svg, { Path } from "react-native-svg";

import { AppText } from "../../components/AppText";
import { Icon } from "../../components/Icon";
import { Panel } from "../../components/Panel";
import { Column } from "../../components/Stacks";
import { usePalette } from "../../context/PaletteContext";
import { useWebPage } from "../../hooks/useWebPage";
import { GUTTER, RADII } from "../../theme/metrics";
import { formatAge } from "../../utils/format";

const FAR_RIDGE = "M0 70 22 50 44 66 70 44 100 64V100H0Z";
const NEAR_RIDGE = "M0 86 30 72 58 84 82 74 100 82V100H0Z";

/** The drawing stays under the picture, so it also shows while that loads or after it fails. */
const ArticlePicture = ({ article, iconSize, style }) => {
	const { foreground, background } = usePalette().tones.info;
	return (
		<View aria-hidden style={[styles.picture, { backgroundColor: background }, style]}>
			<View style={StyleSheet.absoluteFill}>
				<Svg width="100%" height="100%" viewBox="0 0 100 100" preserveAspectRatio="none">
					<Path d={FAR_RIDGE} fill={foreground} opacity={0.12} />
					<Path d={NEAR_RIDGE} fill={foreground} opacity={0.16} />
				</Svg>
			</View>
			<Icon name="newspaper" size={iconSize} tone="info" />
			{article.imageUrl && (
				<Image
					source={{ uri: article.imageUrl }}
					recyclingKey={article.id}
					alt=""
					style={StyleSheet.absoluteFill}
				/>
			)}
		</View>
	);
};

export const ArticlePanel = ({ article, isLead }) => {
	const openWebPage = useWebPage();
	return (
		<Panel
			role="link"
			onPress={() => openWebPage(article.url)}
			style={isLead ? styles.lead : styles.row}
		>
			<ArticlePicture
				article={article}
				iconSize={isLead ? 56 : 30}
				style={isLead ? styles.leadPicture : styles.rowPicture}
			/>
			<Column gap={4} isFlexible={!isLead} style={isLead && styles.leadText}>
				<AppText variant="tag" tone="info" numberOfLines={1}>
					{article.sourceName}
				</AppText>
				<AppText variant={isLead ? "screenTitle" : "itemTitle"} numberOfLines={4}>
					{article.title}
				</AppText>
				<AppText variant="secondary">{formatAge(article.publishedAt)}</AppText>
			</Column>
		</Panel>
	);
};

const styles = StyleSheet.create({
	picture: { alignItems: "center", justifyContent: "center", overflow: "hidden" },
	lead: { padding: 0, gap: 0, overflow: "hidden" },
	leadPicture: { aspectRatio: 16 / 9 },
	leadText: { padding: GUTTER, paddingTop: 12 },
	row: {
		flexDirection: "row-reverse",
		alignItems: "center",
		gap: 14,
		paddingVertical: 12,
		paddingRight: 12,
	},
	rowPicture: { width: 96, height: 96, borderRadius: RADII.tile },
});
