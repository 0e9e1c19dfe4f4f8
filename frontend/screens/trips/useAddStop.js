import { useNavigation } from "@react-navigation/native";
import { useDispatch } from "react-redux";

import { useSnackbar } from "../../components/Snackbar";
import { usePlanRouteMutation } from "../../queries/trips";
import { draftReplaced, routeScheduled } from "../../store/tripDraft";
import { convertToStop } from "../../utils/locations";
import { findInsertionProblem } from "../../utils/stops";

/** Returns a function that plans `route` again through one of its corridor's locations. */
export const useAddStop = (route, schedule) => {
	const navigation = useNavigation();
	const dispatch = useDispatch();
	const planRoute = usePlanRouteMutation();
	const { showMessage, showError } = useSnackbar();

	return (location) => {
		const stop = convertToStop(location);
		const problem = route.truckProfileId
			? findInsertionProblem(route.stops, stop)
			: "This route’s truck was deleted. Plan the trip again first.";
		if (problem || planRoute.isPending) {
			showMessage(problem ?? "Still adding your last stop.", "information-circle");
			return;
		}
		// The leg that passes the location is where it adds the least distance.
		const index =
			route.stops
				.slice(1, -1)
				.filter((other) => other.distanceFromOriginMi <= location.distanceFromOriginMi)
				.length + 1;
		const stops = [...route.stops.slice(0, index), stop, ...route.stops.slice(index)];
		const { weightLb, hazmat } = route.truck;
		const { truckProfileId, avoidTolls } = route;
		showMessage(`Adding ${stop.label}…`, "navigate");
		planRoute.mutate(
			{ truckProfileId, stops, weightLb, hazmat, avoidTolls },
			{
				onError: showError,
				onSuccess: ({ id: routeId }) => {
					dispatch(draftReplaced({ stops }));
					if (schedule) {
						dispatch(routeScheduled({ routeId, schedule }));
					}
					showMessage(`${stop.label} is on your route.`);
					navigation.setParams({ routeId });
				},
			},
		);
	};
};
