import { useNavigation } from "@react-navigation/native";

import { Avatar } from "./Avatar";
import { IconButton } from "./IconButton";
import { ListRow } from "./ListRow";
import { useOpenChat } from "../hooks/useOpenChat";
import { JOB_TYPE_LABELS } from "../utils/drivers";
import { joinDetails } from "../utils/format";
import { STATE_NAMES } from "../utils/states";

/** A ListRow of a driver, which opens their profile unless `onPress` is given or null. */
export const DriverRow = ({ driver, ...props }) => {
	const navigation = useNavigation();
	return (
		<ListRow
			leading={<Avatar driver={driver} />}
			title={driver.displayName}
			subtitle={joinDetails(
				STATE_NAMES[driver.homeState],
				JOB_TYPE_LABELS[driver.jobType],
			)}
			onPress={() => navigation.navigate("Driver", { driverId: driver.id })}
			{...props}
		/>
	);
};

export const MessageButton = ({ driver, ...props }) => {
	const { openChat, isOpening } = useOpenChat();
	return (
		<IconButton
			icon="chatbubble-outline"
			label={`Message ${driver.displayName}`}
			disabled={isOpening}
			onPress={() => openChat({ driverId: driver.id })}
			{...props}
		/>
	);
};
