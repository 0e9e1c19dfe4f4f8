import { StyleSheet } from "react-native";

import { AppText } from "../../components/AppText";
import { Icon } from "../../components/Icon";
import { IconTile } from "../../components/IconTile";
import { Panel } from "../../components/Panel";
import { Column, Row } from "../../components/Stacks";
import { Tag } from "../../components/Tag";
import { formatFeetAndInches, formatNumber } from "../../utils/format";
import { describeTruck } from "../../utils/trucks";

export const TruckPanel = ({ truck, subtitle, onPress }) => {
	const figures = {
		Height: formatFeetAndInches(truck.heightIn),
		Pounds: formatNumber(truck.weightLb),
		Length: `${truck.lengthFt} ft`,
		Axles: truck.axles,
	};
	return (
		<Panel label={`Truck: ${truck.name}, ${describeTruck(truck)}`} onPress={onPress}>
			<Row>
				<IconTile icon="truck" />
				<Column gap={0} isFlexible>
					<AppText variant="itemTitle" numberOfLines={2}>
						{truck.name}
					</AppText>
					<AppText variant="secondary">
						{subtitle ?? (truck.isDefault ? "Your default truck" : "Saved truck")}
					</AppText>
				</Column>
				{truck.hazmat && <Tag label="Hazmat" icon="flame" tone="warning" />}
				<Icon name="chevron-forward" size={20} tone="neutral" />
			</Row>
			<Row isWrapping style={styles.figures}>
				{Object.entries(figures).map(([label, value]) => (
					<Column key={label} gap={0}>
						<AppText variant="smallFigure">{value}</AppText>
						<AppText variant="secondary">{label}</AppText>
					</Column>
				))}
			</Row>
		</Panel>
	);
};

const styles = StyleSheet.create({
	figures: { justifyContent: "space-between", paddingRight: 12 },
});
