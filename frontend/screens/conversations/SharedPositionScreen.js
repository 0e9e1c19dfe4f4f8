import { useState } from "react";

import { Button } from "../../components/Button";
import { IconButton } from "../../components/IconButton";
import { MapCanvas } from "../../components/map/MapCanvas";
import { MapPin } from "../../components/map/MapPin";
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
				<IconButton
					icon={isSatellite ? "map" : "satellite-variant"}
					label={isSatellite ? "Show the road map" : "Show the satellite view"}
					onPress={() => setIsSatellite(!isSatellite)}
				/>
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
