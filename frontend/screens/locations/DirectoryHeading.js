import { useState } from "react";
import { StyleSheet } from "react-native";

import { AppText } from "../../components/AppText";
import { Chip } from "../../components/Chip";
import { IconButton } from "../../components/IconButton";
import { MenuSheet } from "../../components/MenuSheet";
import { Column, Row } from "../../components/Stacks";
import { Touchable } from "../../components/Touchable";
import { formatCount } from "../../utils/format";
import { removeNearPrefix } from "../../utils/positions";

const SORTS = {
	distance: { label: "Nearest", icon: "navigate", description: "Closest first" },
	price: {
		label: "Cheapest",
		icon: "gas-station",
		description: "Current diesel prices first, within 50 miles",
	},
	parking: {
		label: "Has room",
		icon: "parking",
		description: "Lots with reported spots first, within 50 miles",
	},
};

const describeCenter = ({ kind, label }) =>
	kind === "area" ? "In this area" : `Near ${removeNearPrefix(label ?? "you")}`;

export const DirectoryHeading = ({
	query,
	center,
	sort,
	isExpanded,
	onSortChange,
	onCenterPress,
	onExpandPress,
}) => {
	const [isSortOpen, setIsSortOpen] = useState(false);
	const count = query.data?.length;
	const countText = query.hasNextPage
		? `${count}+ places`
		: formatCount(count ?? 0, "place");
	return (
		<Row gap={8}>
			<Column gap={0} isFlexible>
				<AppText role="heading" variant="screenTitle" numberOfLines={1}>
					{count === undefined ? "Places" : countText}
				</AppText>
				<Touchable
					isSubtle
					label={`${describeCenter(center)}. Change`}
					hitSlop={14}
					onPress={onCenterPress}
					style={styles.center}
				>
					<AppText variant="control" tone="info" numberOfLines={1}>
						{describeCenter(center)}
					</AppText>
				</Touchable>
			</Column>
			{onSortChange && (
				<Chip
					role="button"
					icon="swap-vertical"
					label={SORTS[sort].label}
					onPress={() => setIsSortOpen(true)}
				/>
			)}
			<IconButton
				icon={isExpanded ? "map-outline" : "list"}
				label={isExpanded ? "Show the map" : "Show the whole list"}
				onPress={onExpandPress}
			/>
			<MenuSheet
				title="Sort by"
				isOpen={isSortOpen}
				onClose={() => setIsSortOpen(false)}
				items={Object.entries(SORTS).map(([value, item]) => ({
					...item,
					isSelected: value === sort,
					onPress: () => onSortChange(value),
				}))}
			/>
		</Row>
	);
};

const styles = StyleSheet.create({
	center: { alignSelf: "flex-start", maxWidth: "100%" },
});
