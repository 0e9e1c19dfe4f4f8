import { useNavigation } from "@react-navigation/native";

import { formatNearbyCount } from "./nearbyCount";
import { SwitchField } from "../../components/fields/SwitchField";
import { ListRow } from "../../components/ListRow";
import { PanelList } from "../../components/Panel";
import { useDriverPlace } from "../../hooks/useDriverPlace";
import { useNearbyVisibility } from "../../hooks/useNearbyVisibility";
import { useNearbyQuery } from "../../queries/nearby";

/** The Nearby switch and the way to its screen. */
export const NearbyPanel = () => {
	const navigation = useNavigation();
	const { position } = useDriverPlace();
	const { isVisible, isSaving, setVisible } = useNearbyVisibility();
	const nearbyQuery = useNearbyQuery({ enabled: isVisible && Boolean(position) });
	return (
		<PanelList>
			<SwitchField
				icon={isVisible ? "radio" : "eye-off"}
				tone={isVisible ? "success" : "neutral"}
				label={isVisible ? "Nearby is on" : "Nearby is off"}
				description={isVisible ? "Shown to about a mile" : "No one can see where you are"}
				value={isVisible}
				disabled={isSaving}
				onChange={setVisible}
			/>
			<ListRow
				icon="map"
				title="See who’s nearby"
				subtitle={isVisible && nearbyQuery.data && formatNearbyCount(nearbyQuery)}
				onPress={() => navigation.navigate("Nearby")}
			/>
		</PanelList>
	);
};
