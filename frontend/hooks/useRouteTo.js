import { useNavigation } from "@react-navigation/native";
import { useDispatch } from "react-redux";

import { destinationChosen } from "../store/tripDraft";

export const useOpenPlanner = () => {
	const navigation = useNavigation();
	return () => navigation.navigate("Tabs", { screen: "Trip" }, { pop: true });
};

/** Returns a function of { label, lat, lng, locationId? } that opens the planner with that destination. */
export const useRouteTo = () => {
	const dispatch = useDispatch();
	const openPlanner = useOpenPlanner();
	return (place) => {
		dispatch(destinationChosen(place));
		openPlanner();
	};
};
