import { useState } from "react";

import { Button } from "../../components/Button";
import { MapCanvas } from "../../components/map/MapCanvas";
import { MapPin } from "../../components/map/MapPin";
import { SatelliteToggle } from "../../components/map/SatelliteToggle";
import { Screen } from "../../components/Screen";
import { useRouteTo } from "../../hooks/useRouteTo";
import { computeBoundsAround } from "../../utils/geometry";

const VIEW_RADIUS_MI = 0.5;

/** Its params are { label, lat, lng }. */
export const SharedPositionScreen = ({ route: { params: place } }) => {
	const routeTo = useRouteTo();
	const [isSatellite, setIsSatellite] = useState(false);
	return (
		<Screen
			title={place.label}
			isScrollable={false}
			headerActions={
				<SatelliteToggle isSatellite={isSatellite} onChange={setIsSatellite} />
			}
			footer={
				<Button label="Route there" icon="navigate" onPress={() => routeTo(place)} />
			}
		>
			<MapCanvas
				bounds={computeBoundsAround(place, VIEW_RADIUS_MI)}
				isSatellite={isSatellite}
				markers={[
					{
						id: "pin",
						position: place,
						label: place.label,
						element: <MapPin icon="location" />,
					},
				]}
			/>
		</Screen>
	);
};
