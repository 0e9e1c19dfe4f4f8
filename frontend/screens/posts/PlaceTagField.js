import { useState } from "react";

import { IconButton } from "../../components/IconButton";
import { ListRow } from "../../components/ListRow";
import { PanelList } from "../../components/Panel";
import { PlacePicker } from "../../components/PlacePicker";
import { snapToGrid } from "../../utils/grid";
import { removeNearPrefix } from "../../utils/positions";

/** `value` is { position, town } or null. The exact position never reaches the draft. */
export const PlaceTagField = ({ value, onChange }) => {
	const [isPickerOpen, setIsPickerOpen] = useState(false);
	const clearButton = (
		<IconButton
			variant="plain"
			tone="neutral"
			icon="close"
			label="Remove the place"
			onPress={() => onChange(null)}
		/>
	);
	return (
		<>
			<PanelList>
				<ListRow
					icon="location"
					tone={value ? "info" : "neutral"}
					title={value ? `Near ${value.town}` : "Add where it happened"}
					subtitle="Drivers see the town, never your exact spot"
					trailing={value ? clearButton : undefined}
					onPress={() => setIsPickerOpen(true)}
				/>
			</PanelList>
			<PlacePicker
				title="Where did it happen?"
				isOpen={isPickerOpen}
				onClose={() => setIsPickerOpen(false)}
				onSelect={(place) =>
					onChange({
						position: snapToGrid(place),
						town: removeNearPrefix(place.label),
					})
				}
			/>
		</>
	);
};
