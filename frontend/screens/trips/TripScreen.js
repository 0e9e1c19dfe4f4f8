import { useState } from "react";
import { useDispatch, useSelector } from "react-redux";

import { NearbyShortcuts } from "./NearbyShortcuts";
import { PlanFailure } from "./PlanFailure";
import { RecentRoutes } from "./RecentRoutes";
import { StopsPanel } from "./StopsPanel";
import { TripOptions } from "./TripOptions";
import { TruckSelector } from "./TruckSelector";
import { Button } from "../../components/Button";
import { IconButton } from "../../components/IconButton";
import { Notice } from "../../components/Notice";
import { QueryState } from "../../components/QueryState";
import { useSnackbar } from "../../components/Snackbar";
import { TabScreen } from "../../components/TabScreen";
import { useCurrentTime } from "../../hooks/useCurrentTime";
import { useIsOnline } from "../../hooks/useIsOnline";
import { usePlanRouteMutation } from "../../queries/trips";
import { useTrucksQuery } from "../../queries/trucks";
import { draftReplaced, routeScheduled, selectTripDraft } from "../../store/tripDraft";
import { fixDeparture, isScheduleCurrent } from "../../utils/schedule";

export const TripScreen = ({ navigation }) => {
	const dispatch = useDispatch();
	const { showMessage } = useSnackbar();
	const draft = useSelector(selectTripDraft);
	const { stops, truckId, load, avoidTolls } = draft;
	const schedule = isScheduleCurrent(draft.schedule, useCurrentTime())
		? draft.schedule
		: null;
	const isOnline = useIsOnline();
	const [pickerIndex, setPickerIndex] = useState(null);
	const trucksQuery = useTrucksQuery();
	const planRoute = usePlanRouteMutation();
	const truck =
		trucksQuery.data?.find(({ id }) => id === truckId) ?? trucksQuery.data?.[0];
	const request = { truckProfileId: truck?.id, stops, ...load, avoidTolls };
	const isFailureCurrent =
		planRoute.isError && JSON.stringify(planRoute.variables) === JSON.stringify(request);

	const openRoute = ({ id: routeId }) => {
		if (schedule) {
			dispatch(routeScheduled({ routeId, schedule: fixDeparture(schedule) }));
		}
		navigation.navigate("Route", { routeId });
	};
	const planOrAskForStop = () =>
		stops.includes(null)
			? setPickerIndex(stops.indexOf(null))
			: planRoute.mutate(request, { onSuccess: openRoute });

	const reuseStops = (routeStops) => {
		dispatch(draftReplaced({ stops: routeStops }));
		showMessage("Those stops are in the planner.");
	};
	const searchButton = (
		<IconButton
			icon="search"
			label="Search the directory"
			onPress={() => navigation.navigate("Directory")}
		/>
	);

	return (
		<TabScreen title="Trip" headerActions={searchButton}>
			{!isOnline && (
				<>
					<Notice
						tone="warning"
						icon="cloud-offline"
						message="Planning a new route needs signal. The last two routes that you opened still work."
					/>
					<RecentRoutes onReuse={reuseStops} />
				</>
			)}
			<StopsPanel
				stops={stops}
				pickerIndex={pickerIndex}
				onPickerIndexChange={setPickerIndex}
			/>
			{isFailureCurrent && <PlanFailure error={planRoute.error} stops={stops} />}
			<QueryState query={trucksQuery} placeholder={{ count: 1 }}>
				{(trucks) => <TruckSelector trucks={trucks} selectedTruck={truck} load={load} />}
			</QueryState>
			<TripOptions schedule={schedule} avoidTolls={avoidTolls} />
			<Button
				label="Plan truck route"
				icon="navigate"
				disabled={!truck || !isOnline}
				isLoading={planRoute.isPending}
				onPress={planOrAskForStop}
			/>
			<NearbyShortcuts />
			{isOnline && <RecentRoutes onReuse={reuseStops} />}
		</TabScreen>
	);
};
