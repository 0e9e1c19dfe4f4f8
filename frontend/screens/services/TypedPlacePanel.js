import { useState } from "react";

import { ListRow } from "../../components/ListRow";
import { PanelList } from "../../components/Panel";
import { PlacePicker } from "../../components/PlacePicker";
import { useDriverPlace } from "../../hooks/useDriverPlace";

/** Lets a driver without a position replace the city that stands in for it. */
export const TypedPlacePanel = () => {
	const { position, place, saveTypedPlace } = useDriverPlace();
	const [isPickerOpen, setIsPickerOpen] = useState(false);

	return !position && place ? (
		<>
			<PanelList>
				<ListRow
					icon="location"
					title={`Using ${place.label}`}
					subtitle="Moved on? Change the city."
					onPress={() => setIsPickerOpen(true)}
				/>
			</PanelList>
			<PlacePicker
				title="Where are you?"
				isOpen={isPickerOpen}
				onClose={() => setIsPickerOpen(false)}
				onSelect={saveTypedPlace}
			/>
		</>
	) : null;
};
