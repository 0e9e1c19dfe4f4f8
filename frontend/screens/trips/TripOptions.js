import { useNavigation } from "@react-navigation/native";
import { format } from "date-fns/format";
import { useDispatch } from "react-redux";

import { SwitchField } from "../../components/fields/SwitchField";
import { ListRow } from "../../components/ListRow";
import { PanelList } from "../../components/Panel";
import { tollsChanged } from "../../store/tripDraft";
import { formatDuration } from "../../utils/format";

export const describeClocks = ({ clocks }) =>
	`${formatDuration(clocks.drivingMin)} to drive, ${formatDuration(clocks.cycleMin)} on your cycle`;

export const TripOptions = ({ schedule, avoidTolls }) => {
	const navigation = useNavigation();
	const dispatch = useDispatch();
	return (
		<PanelList>
			<ListRow
				icon="time"
				tone="success"
				title={
					schedule?.departAt
						? `Leave ${format(schedule.departAt, "EEE h:mm a")}`
						: "Leave now"
				}
				subtitle={
					schedule ? describeClocks(schedule) : "Set the hours left on your clock"
				}
				onPress={() => navigation.navigate("Hours")}
			/>
			<SwitchField
				icon="boom-gate"
				tone="neutral"
				label="Avoid tolls"
				value={avoidTolls}
				onChange={(value) => dispatch(tollsChanged(value))}
			/>
		</PanelList>
	);
};
