import { StyleSheet } from "react-native";

import { AppText } from "./AppText";
import { Icon } from "./Icon";
import { IconTile } from "./IconTile";
import { Column, Row } from "./Stacks";
import { Tag } from "./Tag";
import { Touchable } from "./Touchable";
import { useIsNarrow } from "../hooks/useIsNarrow";

/**
 * An icon tile or `leading` element, a title, and a `trailing` element. `trailing` lies outside the
 * pressable area, so it can hold controls. A pressable row without it shows a chevron.
 * The title ends after two lines unless `isTitleUnclipped`. `tag` is Tag's props; it stands at the
 * end, or under the text on a narrow screen.
 */
export const ListRow = ({
	icon,
	tone,
	leading,
	title,
	titleTone,
	isTitleUnclipped,
	subtitle,
	tag,
	trailing,
	onPress,
	children,
	...props
}) => {
	const isNarrow = useIsNarrow();
	const content = (
		<>
			{leading ?? (icon && <IconTile icon={icon} tone={tone} />)}
			<Column gap={1} isFlexible>
				<AppText
					variant="itemTitle"
					tone={titleTone}
					numberOfLines={isTitleUnclipped ? undefined : 2}
				>
					{title}
				</AppText>
				{Boolean(subtitle) && <AppText variant="secondary">{subtitle}</AppText>}
				{children}
				{tag && isNarrow && <Tag {...tag} style={styles.tagBelow} />}
			</Column>
			{tag && !isNarrow && <Tag {...tag} style={styles.tagBeside} />}
			{onPress && !tag && trailing === undefined && (
				<Icon name="chevron-forward" size={20} tone="neutral" />
			)}
		</>
	);
	return (
		<Row>
			{onPress ? (
				<Touchable isSubtle onPress={onPress} style={styles.content} {...props}>
					{content}
				</Touchable>
			) : (
				<Row style={styles.content}>{content}</Row>
			)}
			{trailing}
		</Row>
	);
};

const styles = StyleSheet.create({
	content: {
		flex: 1,
		minHeight: 56,
		paddingVertical: 9,
		flexDirection: "row",
		alignItems: "center",
		gap: 12,
	},
	tagBeside: { flexShrink: 0 },
	tagBelow: { alignSelf: "flex-start", marginTop: 3 },
});
