import { useState } from "react";

import { DriverRow } from "../DriverRow";
import { FriendPicker } from "../FriendPicker";
import { IconButton } from "../IconButton";
import { ListRow } from "../ListRow";
import { PanelList } from "../Panel";
import { FieldFrame } from "./FieldFrame";

/** `value` is an array of drivers, chosen from the driver's friends. */
export const FriendsField = ({ label, error, maxCount, value, onChange }) => {
	const [isPickerOpen, setIsPickerOpen] = useState(false);
	return (
		<FieldFrame label={label} error={error}>
			<PanelList>
				{value.map((driver) => (
					<DriverRow
						key={driver.id}
						driver={driver}
						onPress={null}
						trailing={
							<IconButton
								variant="plain"
								tone="neutral"
								icon="close"
								label={`Remove ${driver.displayName}`}
								onPress={() => onChange(value.filter(({ id }) => id !== driver.id))}
							/>
						}
					/>
				))}
				<ListRow
					icon="person-add"
					title="Choose friends"
					titleTone="info"
					onPress={() => setIsPickerOpen(true)}
				/>
			</PanelList>
			<FriendPicker
				title="Choose friends"
				isOpen={isPickerOpen}
				initialDrivers={value}
				maxCount={maxCount}
				onClose={() => setIsPickerOpen(false)}
				onSelect={onChange}
			/>
		</FieldFrame>
	);
};
