import { useState } from "react";

import { TruckPanel } from "./TruckPanel";
import { Button } from "../../components/Button";
import { useConfirmation } from "../../components/Confirmation";
import { MenuSheet } from "../../components/MenuSheet";
import { QueryState } from "../../components/QueryState";
import { Screen } from "../../components/Screen";
import { useSnackbar } from "../../components/Snackbar";
import {
	useDeleteTruckMutation,
	useSetDefaultTruckMutation,
	useTrucksQuery,
} from "../../queries/trucks";

const ManagedTruck = ({ truck, isOnlyTruck, onEdit }) => {
	const [isMenuOpen, setIsMenuOpen] = useState(false);
	const requestConfirmation = useConfirmation();
	const { showError } = useSnackbar();
	const setDefaultTruck = useSetDefaultTruckMutation();
	const deleteTruck = useDeleteTruckMutation();

	const confirmDeletion = async () => {
		const isConfirmed = await requestConfirmation({
			title: `Delete ${truck.name}?`,
			message: "Routes you already planned with it stay.",
			confirmLabel: "Delete truck",
		});
		if (isConfirmed) {
			deleteTruck.mutate(truck.id, { onError: showError });
		}
	};

	return (
		<>
			<TruckPanel
				truck={truck}
				onPress={isOnlyTruck ? onEdit : () => setIsMenuOpen(true)}
			/>
			<MenuSheet
				title={truck.name}
				isOpen={isMenuOpen}
				onClose={() => setIsMenuOpen(false)}
				items={[
					{ label: "Edit", icon: "create", onPress: onEdit },
					!truck.isDefault && {
						label: "Make default",
						icon: "star",
						tone: "warning",
						onPress: () => setDefaultTruck.mutate(truck.id, { onError: showError }),
					},
					{
						label: "Delete",
						icon: "trash",
						tone: "error",
						onPress: confirmDeletion,
					},
				]}
			/>
		</>
	);
};

export const TrucksScreen = ({ navigation }) => (
	<Screen
		title="Your trucks"
		footer={
			<Button
				label="Add a truck"
				icon="add"
				onPress={() => navigation.navigate("TruckForm")}
			/>
		}
	>
		<QueryState query={useTrucksQuery()} placeholder={{ count: 2 }}>
			{(trucks) =>
				trucks.map((truck) => (
					<ManagedTruck
						key={truck.id}
						truck={truck}
						isOnlyTruck={trucks.length === 1}
						onEdit={() => navigation.navigate("TruckForm", { truckId: truck.id })}
					/>
				))
			}
		</QueryState>
	</Screen>
);
