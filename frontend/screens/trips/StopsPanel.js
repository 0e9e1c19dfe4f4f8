import { useState } from "react";
import { StyleSheet } from "react-native";
import { useDispatch } from "react-redux";

import { StopPicker } from "./StopPicker";
import { AppText } from "../../components/AppText";
import { Icon } from "../../components/Icon";
import { IconButton } from "../../components/IconButton";
import { MenuSheet } from "../../components/MenuSheet";
import { PanelList } from "../../components/Panel";
import { Row } from "../../components/Stacks";
import { Touchable } from "../../components/Touchable";
import {
	stopAppended,
	stopChosen,
	stopRemoved,
	stopsReversed,
	stopsSwapped,
} from "../../store/tripDraft";
import { MIN_TOUCH_SIZE } from "../../theme/metrics";
import { MAX_STOP_COUNT } from "../../utils/stops";

const ORIGIN = {
	name: "Origin",
	prompt: "Where from?",
	icon: "radio-button-on",
	tone: "info",
};
const DESTINATION = {
	name: "Destination",
	prompt: "Where to?",
	icon: "location",
	tone: "error",
};
const NEW_STOP_INDEX = -1;

const getRole = (stops, index) => {
	if (index === 0) {
		return ORIGIN;
	}
	return index === stops.length - 1
		? DESTINATION
		: {
				name: `Stop ${index}`,
				prompt: "Stop where?",
				icon: `numeric-${index}-circle`,
				tone: "neutral",
			};
};

const StopRow = ({ label, text, textTone, icon, tone, action, onPress }) => (
	<Row gap={0} style={styles.row}>
		<Touchable isSubtle label={label} onPress={onPress} style={styles.stop}>
			<Icon name={icon} tone={tone} />
			<AppText variant="itemTitle" tone={textTone} numberOfLines={1}>
				{text}
			</AppText>
		</Touchable>
		{action && <IconButton variant="plain" tone="neutral" {...action} />}
	</Row>
);

/** `pickerIndex` is the index of the stop whose picker is open, or null. */
export const StopsPanel = ({ stops, pickerIndex, onPickerIndexChange }) => {
	const dispatch = useDispatch();

	const [menu, setMenu] = useState({ index: 0, isOpen: false });
	const lastIndex = stops.length - 1;

	const getAction = (index) => {
		if (index === 0) {
			return {
				icon: "swap-vertical",
				label: "Reverse the trip",
				onPress: () => dispatch(stopsReversed()),
			};
		}
		if (stops.length === 2) {
			const onPress = () => dispatch(stopRemoved(index));
			return stops[index] && { icon: "close", label: "Clear destination", onPress };
		}
		return {
			icon: "ellipsis-horizontal",
			label: `Move or remove ${getRole(stops, index).name.toLowerCase()}`,
			onPress: () => setMenu({ index, isOpen: true }),
		};
	};
	const createMoveItem = (label, icon, offset) => ({
		label,
		icon,
		onPress: () => dispatch(stopsSwapped([menu.index, menu.index + offset])),
	});
	const selectStop = (stop) =>
		dispatch(
			pickerIndex === NEW_STOP_INDEX
				? stopAppended(stop)
				: stopChosen({ index: pickerIndex, stop }),
		);

	return (
		<>
			<PanelList>
				{stops.map((stop, index) => {
					const { name, prompt, icon, tone } = getRole(stops, index);
					return (
						<StopRow
							key={name}
							label={`${name}: ${stop?.label ?? "not set"}`}
							text={stop?.label ?? prompt}
							textTone={stop ? undefined : "neutral"}
							icon={icon}
							tone={tone}
							action={getAction(index)}
							onPress={() => onPickerIndexChange(index)}
						/>
					);
				})}
				{stops.length < MAX_STOP_COUNT && (
					<StopRow
						label="Add a stop"
						text="Add a stop"
						textTone="info"
						icon="add-circle-outline"
						tone="info"
						onPress={() => onPickerIndexChange(NEW_STOP_INDEX)}
					/>
				)}
			</PanelList>
			<StopPicker
				title={getRole(stops, pickerIndex).prompt}
				isOpen={pickerIndex !== null}
				onClose={() => onPickerIndexChange(null)}
				onSelect={selectStop}
			/>
			<MenuSheet
				title={stops[menu.index]?.label ?? "Stop"}
				isOpen={menu.isOpen}
				onClose={() => setMenu((current) => ({ ...current, isOpen: false }))}
				items={[
					createMoveItem("Move earlier", "arrow-up", -1),
					menu.index < lastIndex && createMoveItem("Move later", "arrow-down", 1),
					{
						label: "Remove from the trip",
						icon: "trash",
						tone: "error",
						onPress: () => dispatch(stopRemoved(menu.index)),
					},
				]}
			/>
		</>
	);
};

const styles = StyleSheet.create({
	row: { marginRight: -10 },
	stop: {
		flex: 1,
		minHeight: MIN_TOUCH_SIZE,
		flexDirection: "row",
		alignItems: "center",
		gap: 10,
	},
});
