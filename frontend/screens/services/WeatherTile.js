import { StyleSheet } from "react-native";

import { AppText } from "../../components/AppText";
import { Icon } from "../../components/Icon";
import { Panel } from "../../components/Panel";
import { Column, Row } from "../../components/Stacks";
import { usePalette } from "../../context/PaletteContext";
import { useDriverPlace } from "../../hooks/useDriverPlace";
import { useIsOnline } from "../../hooks/useIsOnline";
import { usePlaceLabel, useWeatherQuery } from "../../queries/weather";
import { RADII } from "../../theme/metrics";
import {
	describeCondition,
	describeWarning,
	summarizeConditions,
} from "../../utils/forecasts";
import { joinDetails } from "../../utils/format";

const describeMissingWeather = ({ isOnline, isPlaceMissing, isError }) => {
	if (!isOnline) {
		return "The forecast needs signal";
	}
	if (isPlaceMissing) {
		return "Tap to say where you are";
	}
	return isError ? "The forecast isn’t available" : "Checking the sky…";
};

export const WeatherTile = ({ onPress }) => {
	const palette = usePalette();
	const isOnline = useIsOnline();
	const { place, status } = useDriverPlace();
	const placeLabel = usePlaceLabel(place);
	const { data, isError } = useWeatherQuery(place);
	// Conditions that can no longer be refreshed are not shown as current.
	const weather = isOnline && !isError ? data : undefined;
	const warning = weather?.warnings[0];
	const color = palette.onFill;

	return (
		<Panel
			onPress={onPress}
			style={[styles.tile, { backgroundColor: palette.fills.blue }]}
		>
			<Row>
				<Column gap={0} isFlexible>
					<AppText variant="control" color={color} numberOfLines={1}>
						{joinDetails("Weather", placeLabel)}
					</AppText>
					{weather && (
						<AppText variant="display" color={color} style={styles.temperature}>
							{weather.current.temperatureF}°
						</AppText>
					)}
					<AppText color={color}>
						{weather
							? summarizeConditions(weather.current)
							: describeMissingWeather({
									isOnline,
									isError,
									isPlaceMissing: !place && status !== "loading",
								})}
					</AppText>
				</Column>
				<Icon
					name={
						weather ? describeCondition(weather.current).icon : "partly-sunny-outline"
					}
					size={80}
					color={color}
				/>
			</Row>
			{warning && (
				<Row style={[styles.warning, { backgroundColor: palette.scrim }]}>
					<Icon name="warning" size={18} color={color} />
					<AppText variant="control" color={color}>
						{describeWarning(warning)}
					</AppText>
				</Row>
			)}
		</Panel>
	);
};

const styles = StyleSheet.create({
	tile: { minHeight: 134, justifyContent: "center", borderWidth: 0 },
	temperature: { fontSize: 54, lineHeight: 60 },
	warning: { paddingHorizontal: 12, paddingVertical: 8, borderRadius: RADII.tile },
});
