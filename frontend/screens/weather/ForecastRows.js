import { format } from "date-fns/format";
import { parseISO } from "date-fns/parseISO";
import { StyleSheet } from "react-native";

import { ConditionIcon } from "./ConditionIcon";
import { AppText } from "../../components/AppText";
import { PanelList } from "../../components/Panel";
import { Column, Row } from "../../components/Stacks";
import { Tag } from "../../components/Tag";
import { useIsNarrow } from "../../hooks/useIsNarrow";
import { describeCondition, formatForecastHour } from "../../utils/forecasts";
import { capitalizeText, joinDetails } from "../../utils/format";

// The columns stay aligned down the table, so their text grows less than elsewhere.
const MAX_FONT_SCALE = 1.2;

const ForecastRow = ({ title, conditions, temperature, lowTemperature }) => {
	const { precipitationPercent, windMph, gustMph, hazards } = conditions;
	const isNarrow = useIsNarrow();
	const isWindy = hazards.includes("wind");
	const speeds = [windMph, gustMph].filter((speed) => speed !== null);
	const label = joinDetails(
		title,
		describeCondition(conditions).label,
		`${temperature}°`,
		lowTemperature !== undefined && `low ${lowTemperature}°`,
		precipitationPercent !== null && `${precipitationPercent}% chance of rain or snow`,
		windMph !== null && `wind ${windMph} mph`,
		gustMph !== null && `gusts ${gustMph} mph`,
	);
	return (
		<Row accessible role="listitem" aria-label={label} gap={6} style={styles.row}>
			<AppText
				variant="itemTitle"
				maxFontSizeMultiplier={MAX_FONT_SCALE}
				numberOfLines={1}
				adjustsFontSizeToFit
				style={styles.title}
			>
				{title}
			</AppText>
			<Row gap={isNarrow ? 0 : 6} isFlexible style={isNarrow && styles.stacked}>
				<ConditionIcon conditions={conditions} />
				{precipitationPercent > 0 && (
					<AppText variant="secondary" tone="info" maxFontSizeMultiplier={MAX_FONT_SCALE}>
						{precipitationPercent}%
					</AppText>
				)}
			</Row>
			{speeds.length > 0 && (
				<Tag
					icon={isWindy ? "warning" : !isNarrow && "weather-windy"}
					tone={isWindy ? "warning" : "neutral"}
					label={`${speeds.join("–")} mph`}
				/>
			)}
			<Column gap={0} style={styles.temperature}>
				<AppText variant="smallFigure" maxFontSizeMultiplier={MAX_FONT_SCALE}>
					{temperature}°
				</AppText>
				{lowTemperature !== undefined && (
					<AppText
						variant="control"
						tone="neutral"
						maxFontSizeMultiplier={MAX_FONT_SCALE}
					>
						{lowTemperature}°
					</AppText>
				)}
			</Column>
		</Row>
	);
};

const WindLegend = () => (
	<AppText variant="secondary" isCentered>
		Wind runs from steady speed to peak gust.
	</AppText>
);

export const HourlyRows = ({ hours }) => (
	<>
		<PanelList>
			{hours.map((hour, index) => (
				<ForecastRow
					key={hour.time}
					title={index === 0 ? "Now" : capitalizeText(formatForecastHour(hour.time))}
					conditions={hour}
					temperature={hour.temperatureF}
				/>
			))}
		</PanelList>
		<WindLegend />
	</>
);

export const DailyRows = ({ days }) => (
	<>
		<PanelList>
			{days.map((day, index) => (
				<ForecastRow
					key={day.date}
					title={index === 0 ? "Today" : format(parseISO(day.date), "EEE d")}
					conditions={day}
					temperature={day.highF}
					lowTemperature={day.lowF}
				/>
			))}
		</PanelList>
		<WindLegend />
	</>
);

const styles = StyleSheet.create({
	row: { minHeight: 48, paddingVertical: 6 },
	stacked: { flexDirection: "column", alignItems: "flex-start" },
	title: { width: 60, flexShrink: 0 },
	temperature: { minWidth: 44, alignItems: "flex-end" },
});
