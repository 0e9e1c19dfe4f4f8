import { useSelector } from "react-redux";

import { NearbyShortcuts } from "./NearbyShortcuts";
import { PlanFailure } from "./PlanFailure";
import { StopsPanel } from "./StopsPanel";
import { TruckSelector } from "./TruckSelector";
import { Button } from "../../components/Button";
import { IconButton } from "../../components/IconButton";
import { Notice } from "../../components/Notice";
import { QueryState } from "../../components/QueryState";
import { TabScreen } from "../../components/TabScreen";
import { useIsOnline } from "../../hooks/useIsOnline";
import { usePlanRouteMutation } from "../../queries/trips";
import { useTrucksQuery } from "../../queries/trucks";
import { selectTripDraft } from "../../store/tripDraft";

export const TripScreen = ({ navigation }) => {
	const { stops, truckId } = useSelector(selectTripDraft);
	const isOnline = useIsOnline();
	const trucksQuery = useTrucksQuery();
	const planRoute = usePlanRouteMutation();
	const truck =
		trucksQuery.data?.find(({ id }) => id === truckId) ?? trucksQuery.data?.[0];
	const isFailureCurrent =
		planRoute.isError &&
		planRoute.variables.stops === stops &&
		planRoute.variables.truckProfileId === truck.id;

	const planTrip = () =>
		planRoute.mutate(
			{ truckProfileId: truck.id, stops },
			{ onSuccess: (route) => navigation.navigate("Route", { routeId: route.id }) },
		);

	return (
		<TabScreen
			title="Trip"
			headerActions={
				<IconButton
					icon="search"
					label="Search the directory"
					onPress={() => navigation.navigate("Directory")}
				/>
			}
		>
			<StopsPanel stops={stops} />
			<QueryState query={trucksQuery} placeholder={{ count: 1 }}>
				{(trucks) => <TruckSelector trucks={trucks} selectedTruck={truck} />}
			</QueryState>
			{!isOnline && (
				<Notice
					tone="warning"
					icon="cloud-offline"
					message="Planning a new route needs signal."
				/>
			)}
			<Button
				label="Plan truck route"
				icon="navigate"
				disabled={!truck || !isOnline || stops.includes(null)}
				isLoading={planRoute.isPending}
				onPress={planTrip}
			/>
			{isFailureCurrent && <PlanFailure error={planRoute.error} stops={stops} />}
			<NearbyShortcuts />
		</TabScreen>
	);
};
