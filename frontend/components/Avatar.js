import { StyleSheet, View } from "react-native";

import { AppText } from "./AppText";
import { RemotePhoto } from "./RemotePhoto";
import { usePalette } from "../context/PaletteContext";
import { getInitials } from "../utils/drivers";

const FILL_NAMES = ["blue", "green", "amber", "red", "purple", "teal", "slate"];

/** A driver keeps one color on every screen and every phone. */
export const getDriverFillName = (driver) =>
	FILL_NAMES[
		[...driver.id].reduce((sum, digit) => sum + digit.charCodeAt(0), 0) %
			FILL_NAMES.length
	];

export const Avatar = ({ driver, size = 44 }) => {
	const palette = usePalette();
	const backgroundColor = palette.fills[getDriverFillName(driver)];
	return (
		<View
			aria-hidden
			style={[
				styles.avatar,
				{ width: size, height: size, borderRadius: size / 2, backgroundColor },
			]}
		>
			<AppText
				variant="itemTitle"
				color={palette.onFill}
				maxFontSizeMultiplier={1}
				style={{ fontSize: Math.max(12, size * 0.37), lineHeight: size * 0.5 }}
			>
				{getInitials(driver.displayName)}
			</AppText>
			{driver.avatarUrl && (
				<RemotePhoto path={driver.avatarUrl} style={StyleSheet.absoluteFill} />
			)}
		</View>
	);
};

const styles = StyleSheet.create({
	avatar: { alignItems: "center", justifyContent: "center", overflow: "hidden" },
});
