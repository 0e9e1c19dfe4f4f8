import { Avatar } from "../../components/Avatar";
import { Button } from "../../components/Button";
import { useConfirmation } from "../../components/Confirmation";
import { ListRow } from "../../components/ListRow";
import { PagedPanelList } from "../../components/PagedPanelList";
import { Screen } from "../../components/Screen";
import { useSnackbar } from "../../components/Snackbar";
import {
	useReinstateDriverMutation,
	useSuspendedDriversQuery,
} from "../../queries/moderation";
import { STATE_NAMES } from "../../utils/states";

export const SuspendedDriversScreen = () => {
	const reinstateDriver = useReinstateDriverMutation();
	const requestConfirmation = useConfirmation();
	const { showError, showMessage } = useSnackbar();

	const confirmReinstatement = async (driver) => {
		const isConfirmed = await requestConfirmation({
			title: `Reinstate ${driver.displayName}?`,
			message: "They can sign in again, and their remaining posts come back.",
			confirmLabel: "Reinstate",
			variant: "primary",
		});
		if (isConfirmed) {
			reinstateDriver.mutate(driver.id, {
				onSuccess: () => showMessage("Driver reinstated"),
				onError: showError,
			});
		}
	};

	const renderDriver = (driver) => (
		<ListRow
			leading={<Avatar driver={driver} />}
			title={driver.displayName}
			subtitle={STATE_NAMES[driver.homeState]}
			trailing={
				<Button
					isCompact
					variant="secondary"
					label="Reinstate"
					accessibilityLabel={`Reinstate ${driver.displayName}`}
					onPress={() => confirmReinstatement(driver)}
				/>
			}
		/>
	);

	return (
		<Screen title="Suspended drivers" isScrollable={false}>
			<PagedPanelList
				query={useSuspendedDriversQuery()}
				renderRow={renderDriver}

				empty={{
					icon: "people",
					tone: "success",
					title: "Nobody is suspended",
					message: "You can suspend a driver from a report about them.",
				}}
			/>
		</Screen>
	);
};
