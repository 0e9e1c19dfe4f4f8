import { StyleSheet } from "react-native";

import { ConditionIcon } from "./ConditionIcon";
import { AppText } from "../../components/AppText";
import { Column, Row } from "../../components/Stacks";
import { describeCondition, describeWind } from "../../utils/forecasts";
import { capitalizeText, joinDetails } from "../../utils/format";

export const CurrentConditions = ({ current }) => (
	<Column gap={0} style={styles.conditions}>
		<Row style={styles.figure}>
			<AppText variant="display">{current.temperatureF}°</AppText>
			<ConditionIcon conditions={current} size={76} />
		</Row>
		<AppText tone="neutral">
			{joinDetails(
				describeCondition(current).label,
				current.feelsLikeF !== null && `feels like ${current.feelsLikeF}°`,
			)}
		</AppText>
		<AppText tone="neutral">
			{capitalizeText(
				joinDetails(
					describeWind(current),
					current.gustMph !== null && `gusts to ${current.gustMph} mph`,
				),
			)}
		</AppText>
	</Column>
);

const styles = StyleSheet.create({
	conditions: { paddingHorizontal: 4, paddingBottom: 4 },
	figure: { justifyContent: "space-between" },
});
