import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useDispatch } from "react-redux";

import { MenuSheet } from "../../components/MenuSheet";
import { truckChosen } from "../../store/tripDraft";
import { describeTruck } from "../../utils/trucks";
import { TruckPanel } from "../trucks/TruckPanel";

export const TruckSelector = ({ trucks, selectedTruck }) => {
	const navigation = useNavigation();
	const dispatch = useDispatch();
	const [isOpen, setIsOpen] = useState(false);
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
			<TruckPanel truck={selectedTruck} onPress={() => setIsOpen(true)} />
			<MenuSheet
				title="Truck for this trip"
				isOpen={isOpen}
				onClose={() => setIsOpen(false)}
				items={[
					...truckItems,
					{
						icon: "create",
						tone: "neutral",
						label: "Add or edit trucks",
						onPress: () => navigation.navigate("Trucks"),
					},
				]}
			/>
		</>
	);
};
