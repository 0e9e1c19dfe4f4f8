import { StyleSheet, View } from "react-native";

import { AppText } from "./AppText";
import { Icon } from "./Icon";
import { Row } from "./Stacks";
import { Tag } from "./Tag";
import { getBadgeStyle } from "../utils/badges";

/** A driver's name with the verified mark and, with `hasBadge`, the badge. */
export const DriverName = ({ driver, variant = "itemTitle", hasBadge }) => (
	<Row gap={6} isWrapping style={styles.row}>
		<Row gap={4} style={styles.name}>
			<AppText
				variant={variant}
				numberOfLines={variant === "screenTitle" ? 3 : 1}
				style={styles.text}
			>
				{driver.displayName}
			</AppText>
			{driver.isVerified && (
				<View accessible role="img" aria-label="Verified">
					<Icon name="check-decagram" size={17} tone="info" />
				</View>
			)}
		</Row>
		{hasBadge && driver.badge && (
			<Tag
				label={driver.badge.name}
				icon={getBadgeStyle(driver.badge).icon}
				tone={getBadgeStyle(driver.badge).tone}
			/>
		)}
	</Row>
);

const styles = StyleSheet.create({
	row: { rowGap: 2 },
	name: { maxWidth: "100%" },
	text: { minWidth: 0 },
});
