import { useSafeAreaInsets } from "react-native-safe-area-context";

import { computeBoundsAround } from "../../utils/geometry";
import { FullScreenModal } from "../FullScreenModal";
import { Screen } from "../Screen";
import { MapCanvas } from "./MapCanvas";
import { MapPin } from "./MapPin";

// Close enough to see the gate, the lanes and the room to turn.
const VIEW_RADIUS_MI = 0.12;

/** A close satellite view of `place`, which is { label, lat, lng } or null while it is closed. */
export const SatelliteViewer = ({ place, onClose, footer }) => {
	const insets = useSafeAreaInsets();
	return (
		<FullScreenModal isOpen={Boolean(place)} onClose={onClose}>
			{place && (
				<Screen title={place.label} onBack={onClose} footer={footer} isScrollable={false}>
					<MapCanvas
						isSatellite
						coveredBottom={footer ? 0 : insets.bottom}
						bounds={computeBoundsAround(place, VIEW_RADIUS_MI)}
						markers={[
							{
								id: "place",
								position: place,
								label: `Satellite view of ${place.label}`,
								element: <MapPin icon="flag" />,
							},
						]}
					/>
				</Screen>
			)}
		</FullScreenModal>
	);
};
