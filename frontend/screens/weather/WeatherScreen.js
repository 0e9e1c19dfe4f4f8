import { useState } from "react";

import { CurrentConditions } from "./CurrentConditions";
import { DailyRows, HourlyRows } from "./ForecastRows";
import { RadarMap } from "./RadarMap";
import { AppText } from "../../components/AppText";
import { IconButton } from "../../components/IconButton";
import { Notice } from "../../components/Notice";
import { PlacePicker } from "../../components/PlacePicker";
import { PlacePrompt } from "../../components/PlacePrompt";
import { QueryState } from "../../components/QueryState";
import { Screen } from "../../components/Screen";
import { SegmentedControl } from "../../components/SegmentedControl";
import { useDriverPlace } from "../../hooks/useDriverPlace";
import { useIsOnline } from "../../hooks/useIsOnline";
import { usePlaceLabel, useWeatherQuery } from "../../queries/weather";
import { describeWarning, HAZARDS } from "../../utils/forecasts";
import { formatAge, joinDetails } from "../../utils/format";
import { listOptions } from "../../utils/options";

const VIEWS = listOptions({ hourly: "Hourly", daily: "7 days", radar: "Radar" });

const Forecast = ({ place, weather, query }) => {
	const [view, setView] = useState("hourly");
	const isOnline = useIsOnline();
	return (
		<>
			{(!isOnline || query.isError) && (
				<Notice
					tone="neutral"
					icon="cloud-offline"
					message={`This forecast can’t update. It loaded ${formatAge(query.dataUpdatedAt)}.`}
				/>
			)}
			<CurrentConditions current={weather.current} />
			{weather.warnings.map((warning) => (
				<Notice
					key={warning.hazard}
					tone="warning"
					icon={HAZARDS[warning.hazard].icon}
					message={`${describeWarning(warning)}. ${HAZARDS[warning.hazard].advice}`}
				/>
			))}
			<SegmentedControl options={VIEWS} value={view} onChange={setView} />
			{view === "hourly" && <HourlyRows hours={weather.hours} />}
			{view === "daily" && <DailyRows days={weather.days} />}
			{view === "radar" && <RadarMap place={place} tileUrl={weather.radarTileUrl} />}
			<AppText variant="secondary" isCentered>
				{joinDetails(
					`Times in ${weather.timeZoneAbbreviation}`,
					weather.isSample ? "Sample weather" : "Weather data by Open-Meteo.com",
				)}
			</AppText>
		</>
	);
};

export const WeatherScreen = () => {
	const [searchedPlace, setSearchedPlace] = useState(null);
	const [isSearchOpen, setIsSearchOpen] = useState(false);
	const { place: driverPlace } = useDriverPlace();
	const place = searchedPlace ?? driverPlace;
	const query = useWeatherQuery(place);

	return (
		<Screen
			title={usePlaceLabel(place) ?? "Weather"}
			onRefresh={place && query.refetch}
			headerActions={
				<IconButton
					icon="search"
					label="Weather for another city"
					onPress={() => setIsSearchOpen(true)}
				/>
			}
		>
			{place ? (
				<QueryState query={query} offlineMessage="The forecast and radar need signal.">
					{(weather) => <Forecast place={place} weather={weather} query={query} />}
				</QueryState>
			) : (
				<PlacePrompt />
			)}
			<PlacePicker
				title="Weather for"
				isOpen={isSearchOpen}
				onClose={() => setIsSearchOpen(false)}
				onSelect={setSearchedPlace}
			/>
		</Screen>
	);
};
