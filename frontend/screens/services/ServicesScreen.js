import { useQueryClient } from "@tanstack/react-query";
import { StyleSheet } from "react-native";

import { PROVIDER_FILTERS } from "./providerFilters";
import { TypedPlacePanel } from "./TypedPlacePanel";
import { WeatherTile } from "./WeatherTile";
import { AppText } from "../../components/AppText";
import { IconTile } from "../../components/IconTile";
import { Panel } from "../../components/Panel";
import { SectionLabel } from "../../components/SectionLabel";
import { Column, Row } from "../../components/Stacks";
import { TabScreen } from "../../components/TabScreen";
import { useDriverPlace } from "../../hooks/useDriverPlace";
import { useJobSummaryQuery } from "../../queries/jobs";
import { useLegalProvidersQuery } from "../../queries/legal";
import { invalidateKeys } from "../../queries/mutations";
import { queryKeys } from "../../queries/queryKeys";
import { useNearestLocationsQuery } from "../../queries/roadside";
import { formatCount, formatMiles } from "../../utils/format";
import { JobPanel } from "../jobs/JobPanel";

const NEAREST_TRUCK_STOP = { type: "truck_stop", limit: 1 };
const MAX_EXACT_MATCH_COUNT = 99;
const REFRESHED_KEYS = [
	queryKeys.position.all,
	queryKeys.weather.all,
	queryKeys.locations.all,
	queryKeys.jobs.all,
];

const describeMatchCount = (count) => {
	if (count > MAX_EXACT_MATCH_COUNT) {
		return `${MAX_EXACT_MATCH_COUNT}+ match your profile`;
	}
	return count > 0
		? `${formatCount(count, "matches", "match")} your profile`
		: "No matches today";
};

const describeLegalProviders = ({ data, hasNextPage }) =>
	data?.length > 0 &&
	`${hasNextPage ? `${data.length}+ partners` : formatCount(data.length, "partner")} for tickets and claims`;

const ServiceTile = ({ icon, tone, title, detail, onPress }) => (
	<Panel onPress={onPress} style={styles.tile}>
		<IconTile icon={icon} tone={tone} />
		<Column gap={1}>
			<AppText variant="button">{title}</AppText>
			<AppText variant="secondary">{detail}</AppText>
		</Column>
	</Panel>
);

export const ServicesScreen = ({ navigation }) => {
	const queryClient = useQueryClient();
	const { place } = useDriverPlace();
	const roadside = useNearestLocationsQuery(place, PROVIDER_FILTERS.all.params).data?.[0];
	const truckStop = useNearestLocationsQuery(place, NEAREST_TRUCK_STOP).data?.[0];
	const legalQuery = useLegalProvidersQuery(place);
	const jobSummary = useJobSummaryQuery().data;

	return (
		<TabScreen
			title="Services"
			onRefresh={() => invalidateKeys(queryClient, REFRESHED_KEYS)}
		>
			<WeatherTile onPress={() => navigation.navigate("Weather")} />
			<TypedPlacePanel />
			<Row style={styles.tiles}>
				<ServiceTile
					icon="build"
					tone="error"
					title="Roadside Assistance"
					detail={
						roadside
							? `Nearest is ${formatMiles(roadside.distanceMi)} away`
							: "Towing, tires, repair"
					}
					onPress={() => navigation.navigate("Roadside")}
				/>
				<ServiceTile
					icon="gavel"
					tone="warning"
					title="Legal Services"
					detail={describeLegalProviders(legalQuery) || "Tickets, CDL, claims"}
					onPress={() => navigation.navigate("LegalServices")}
				/>
			</Row>
			<Row style={styles.tiles}>
				<ServiceTile
					icon="briefcase"
					tone="success"
					title="Jobs"
					detail={
						jobSummary
							? describeMatchCount(jobSummary.matchCount)
							: "Matched to your profile"
					}
					onPress={() => navigation.navigate("Jobs")}
				/>
				<ServiceTile
					icon="map"
					tone="info"
					title="Directory"
					detail={
						truckStop
							? `Truck stop ${formatMiles(truckStop.distanceMi)} away`
							: "Stops, shops, washes"
					}
					onPress={() => navigation.navigate("Directory")}
				/>
			</Row>
			{jobSummary?.newestMatch && (
				<>
					<SectionLabel label="Newest job match" />
					<JobPanel job={jobSummary.newestMatch} />
				</>
			)}
		</TabScreen>
	);
};

const styles = StyleSheet.create({
	tiles: { alignItems: "stretch" },
	tile: { flex: 1, paddingVertical: 14 },
});
