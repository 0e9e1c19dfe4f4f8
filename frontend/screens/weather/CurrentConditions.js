import { StyleSheet } from "react-native";

import { ConditionIcon } from "./ConditionIcon";
import { AppText } from "../../components/AppText";
import { Column, Row } from "../../components/Stacks";
import { describeCondition, describeWind } from "../../utils/forecasts";
import { capitalizeText, joinDetails } from "../../utils/format";

export const CurrentConditions = ({ current }) => (
	<Row style={styles.row}>
		<Column gap={0} isFlexible>
			<AppText variant="display">{current.temperatureF}°</AppText>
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
						current.gustMph !== null && `gusts ${current.gustMph}`,
					),
				)}
			</AppText>
		</Column>
		<ConditionIcon conditions={current} size={96} />
	</Row>
);

const styles = StyleSheet.create({
	row: { paddingHorizontal: 4, paddingBottom: 4 },
});
