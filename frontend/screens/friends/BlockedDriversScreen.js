import { Button } from "../../components/Button";
import { DriverRow } from "../../components/DriverRow";
import { PagedPanelList } from "../../components/PagedPanelList";
import { Screen } from "../../components/Screen";
import { useFriendshipActions } from "../../hooks/useFriendshipActions";
import { useBlockedDriversQuery } from "../../queries/friends";

const BlockedDriverRow = ({ driver }) => {
	const { unblock, isPending } = useFriendshipActions(driver);
	const button = (
		<Button
			isCompact
			variant="secondary"
			label="Unblock"
			accessibilityLabel={`Unblock ${driver.displayName}`}
			disabled={isPending}
			onPress={unblock}
		/>
	);
	return <DriverRow driver={driver} onPress={null} trailing={button} />;
};

export const BlockedDriversScreen = () => (
	<Screen title="Blocked drivers" isScrollable={false}>
		<PagedPanelList
			query={useBlockedDriversQuery()}
			renderRow={(driver) => <BlockedDriverRow key={driver.id} driver={driver} />}
			empty={{
				icon: "shield-checkmark",
				tone: "success",
				title: "Nobody is blocked",
				message:
					"Block a driver from their profile or a chat, and neither of you sees the other.",
			}}
		/>
	</Screen>
);
