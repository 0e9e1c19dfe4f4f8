import { useState } from "react";
import { StyleSheet } from "react-native";
import { useDispatch } from "react-redux";

import { AppText } from "../../components/AppText";
import { Icon } from "../../components/Icon";
import { IconButton } from "../../components/IconButton";
import { PanelList } from "../../components/Panel";
import { PlacePicker } from "../../components/PlacePicker";
import { Row } from "../../components/Stacks";
import { Touchable } from "../../components/Touchable";
import { stopChosen, stopsReversed } from "../../store/tripDraft";
import { MIN_TOUCH_SIZE } from "../../theme/metrics";

const STOP_ROLES = [
	{ name: "Origin", placeholder: "Where from?", icon: "radio-button-on", tone: "info" },
	{ name: "Destination", placeholder: "Where to?", icon: "location", tone: "error" },
];

export const StopsPanel = ({ stops }) => {
	const dispatch = useDispatch();
	const [editedIndex, setEditedIndex] = useState(null);

	const renderAction = (index) =>
		index === 0 ? (
			<IconButton
				variant="plain"
				tone="neutral"
				icon="swap-vertical"
				label="Reverse the trip"
				onPress={() => dispatch(stopsReversed())}
			/>
		) : (
			stops[index] && (
				<IconButton
					variant="plain"
					tone="neutral"
					icon="close"
					label="Clear destination"
					onPress={() => dispatch(stopChosen({ index, stop: null }))}
				/>
			)
		);

	return (
		<>
			<PanelList>
				{STOP_ROLES.map(({ name, placeholder, icon, tone }, index) => (
					<Row key={name} gap={0} style={styles.row}>
						<Touchable
							isSubtle
							label={`${name}: ${stops[index]?.label ?? "not set"}`}
							onPress={() => setEditedIndex(index)}
							style={styles.stop}
						>
							<Icon name={icon} tone={tone} />
							<AppText
								variant="itemTitle"
								tone={stops[index] ? undefined : "neutral"}
								numberOfLines={1}
							>
								{stops[index]?.label ?? placeholder}
							</AppText>
						</Touchable>
						{renderAction(index)}
					</Row>
				))}
			</PanelList>
			<PlacePicker
				title={STOP_ROLES[editedIndex]?.placeholder}
				isOpen={editedIndex !== null}
				onClose={() => setEditedIndex(null)}
				onSelect={({ label, lat, lng }) =>
					dispatch(stopChosen({ index: editedIndex, stop: { label, lat, lng } }))
				}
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
