import { useNavigation } from "@react-navigation/native";
import { StyleSheet } from "react-native";

import { Button } from "./Button";
import { ListRow } from "./ListRow";
import { Panel } from "./Panel";
import { Row } from "./Stacks";
import { Tag } from "./Tag";
import { useCallPhone } from "../hooks/useCallPhone";
import { useOpenState } from "../hooks/useOpenState";
import { formatMiles, formatPhone, joinDetails } from "../utils/format";
import { LOCATION_TYPES } from "../utils/locations";

const OPEN_STATE_TAGS = {
	open: { label: "Open now", tone: "success" },
	closed: { label: "Closed now", tone: "error" },
	unknown: { label: "Hours unknown", tone: "neutral" },
};

/** A directory location that a driver phones. `children` are further actions. */
export const ProviderPanel = ({ provider, hasTypeTag, children }) => {
	const navigation = useNavigation();
	const callPhone = useCallPhone();
	const openState = useOpenState(provider);
	const { label, icon, tone } = LOCATION_TYPES[provider.type];

	return (
		<Panel style={styles.panel}>
			<ListRow
				icon={icon}
				tone={tone}
				title={provider.name}
				subtitle={joinDetails(
					provider.distanceMi !== null && formatMiles(provider.distanceMi),
					provider.address,
				)}
				onPress={() => navigation.navigate("Location", { locationId: provider.id })}
			>
				<Row isWrapping gap={6} style={styles.tags}>
					{hasTypeTag && <Tag label={label} />}
					<Tag {...OPEN_STATE_TAGS[openState]} />
					{provider.reviewCount > 0 && (
						<Tag
							icon="star"
							label={`${provider.ratingAvg.toFixed(1)} (${provider.reviewCount})`}
						/>
					)}
					{!provider.phone && <Tag label="No phone listed" />}
				</Row>
			</ListRow>
			{Boolean(provider.phone || children) && (
				<Row isWrapping gap={8}>
					{Boolean(provider.phone) && (
						<Button
							isCompact
							icon="call"
							label={children ? "Call" : `Call ${formatPhone(provider.phone)}`}
							accessibilityLabel={`Call ${provider.name}`}
							style={styles.call}
							onPress={() => callPhone(provider.phone)}
						/>
					)}
					{children}
				</Row>
			)}
		</Panel>
	);
};

const styles = StyleSheet.create({
	panel: { paddingTop: 6, paddingBottom: 14, gap: 4 },
	tags: { marginTop: 4 },
	call: { flexGrow: 1 },
});
