import { DriverCard } from "./DriverCard";
import { DriverActions } from "../../components/DriverActions";
import { EmptyState } from "../../components/EmptyState";
import { IconButton } from "../../components/IconButton";
import { Notice } from "../../components/Notice";
import { QueryState } from "../../components/QueryState";
import { Screen } from "../../components/Screen";
import { useRelationshipQuery } from "../../queries/friends";
import { isDriverId } from "../../utils/friendCodes";

const NOTICES = {
	none: {
		tone: "neutral",
		icon: "people",
		message: "Friends can message each other and plan meetups.",
	},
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
	const { driverId } = route.params;
	const isValidId = isDriverId(driverId);
	const relationshipQuery = useRelationshipQuery(driverId, { enabled: isValidId });
	const isMissing = !isValidId || relationshipQuery.error?.status === 404;
	const { data } = relationshipQuery;
	const scannedDriver = !isMissing && data?.relationship !== "self" && data?.driver;
	const scanAgain = () => navigation.replace("ScanCode");
	return (
		<Screen
			title="Add a friend"
			headerActions={
				<IconButton icon="scan" label="Scan another code" onPress={scanAgain} />
			}
			footer={scannedDriver && <DriverActions driver={scannedDriver} />}
		>
			{isMissing ? (
				<EmptyState
					icon="qr-code"
					tone="neutral"
					title="No driver found"
					message="This code doesn’t lead to a driver. Ask them to open My QR and scan it again."
					action={{ label: "Scan again", icon: "scan", onPress: scanAgain }}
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
						</DriverCard>
					)}
				</QueryState>
			)}
		</Screen>
	);
};
