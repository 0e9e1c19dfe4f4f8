import { DriverCard } from "./DriverCard";
import { Button } from "../../components/Button";
import { DriverActions } from "../../components/DriverActions";
import { EmptyState } from "../../components/EmptyState";
import { Notice } from "../../components/Notice";
import { QueryState } from "../../components/QueryState";
import { Screen } from "../../components/Screen";
import { useRelationshipQuery } from "../../queries/friends";

const NOTICES = {
	self: { tone: "info", message: "That’s your own code. Have another driver scan it." },
	friend: { tone: "success", message: "You’re friends." },
	outgoing: {
		tone: "info",
		icon: "time",
		message: "Request sent. You’ll be friends once they accept.",
	},
	incoming: {
		tone: "info",
		icon: "person-add",
		message: "This driver already asked to be your friend.",
	},
};

export const AddFriendScreen = ({ navigation, route }) => {
	const relationshipQuery = useRelationshipQuery(route.params.driverId);
	return (
		<Screen
			title="Add a friend"
			footer={
				<Button
					variant="secondary"
					label="Scan another code"
					icon="scan"
					onPress={() => navigation.replace("ScanCode")}
				/>
			}
		>
			{relationshipQuery.error?.status === 404 ? (
				<EmptyState
					icon="qr-code"
					tone="neutral"
					title="No driver found"
					message="This code doesn’t lead to a driver. Ask them to open My QR and scan it again."
				/>
			) : (
				<QueryState
					query={relationshipQuery}
					placeholder={{ count: 1 }}
					offlineMessage="We have the code. The driver will show up when you have signal."
				>
					{({ driver, relationship }) => (
						<DriverCard driver={driver}>
							{NOTICES[relationship] && <Notice {...NOTICES[relationship]} />}
							<DriverActions driver={driver} />
						</DriverCard>
					)}
				</QueryState>
			)}
		</Screen>
	);
};
