import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useDispatch } from "react-redux";

import { LoadSheet } from "./LoadSheet";
import { MenuSheet } from "../../components/MenuSheet";
import { loadChanged, truckChosen } from "../../store/tripDraft";
import { describeTruck } from "../../utils/trucks";
import { TruckPanel } from "../trucks/TruckPanel";

export const TruckSelector = ({ trucks, selectedTruck, load }) => {
	const navigation = useNavigation();
	const dispatch = useDispatch();
	const [isOpen, setIsOpen] = useState(false);
	const [isLoadOpen, setIsLoadOpen] = useState(false);
	const truckItems = trucks.map((truck) => ({
		key: truck.id,
		icon: "truck",
		label: truck.name,
		description: describeTruck(truck),
		isSelected: truck.id === selectedTruck.id,
		onPress: () => dispatch(truckChosen(truck.isDefault ? null : truck.id)),
	}));
	return (
		<>
			<TruckPanel
				truck={{ ...selectedTruck, ...load }}
				subtitle={load && "Load changed for this trip"}
				onPress={() => setIsOpen(true)}
			/>
			<MenuSheet
				title="Truck for this trip"
				isOpen={isOpen}
				onClose={() => setIsOpen(false)}
				items={[
					{
						icon: "weight-pound",
						tone: "warning",
						label: "Change weight or hazmat",
						description: "For this trip only",
						onPress: () => setIsLoadOpen(true),
					},
					...truckItems,
					{
						icon: "create",
						tone: "neutral",
						label: "Add or edit trucks",
						onPress: () => navigation.navigate("Trucks"),
					},
				]}
			/>
			<LoadSheet
				truck={selectedTruck}
				load={load}
				isOpen={isLoadOpen}
				onClose={() => setIsLoadOpen(false)}
				onSave={(newLoad) => dispatch(loadChanged(newLoad))}
			/>
		</>
	);
};
