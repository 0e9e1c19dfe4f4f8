import { useState } from "react";

import { PositionPanel } from "./PositionPanel";
import { PROVIDER_FILTERS } from "./providerFilters";
import { TypedPlacePanel } from "./TypedPlacePanel";
import { Chip, ChipBar } from "../../components/Chip";
import { Notice } from "../../components/Notice";
import { PagedList } from "../../components/PagedList";
import { PlacePrompt } from "../../components/PlacePrompt";
import { ProviderPanel } from "../../components/ProviderPanel";
import { Screen } from "../../components/Screen";
import { useCallPhone } from "../../hooks/useCallPhone";
import { useDriverPlace } from "../../hooks/useDriverPlace";
import { usePositionRefresh } from "../../hooks/usePositionRefresh";
import { useNearestLocationsQuery } from "../../queries/roadside";

// A minute-old position is a mile off for a truck that has just stopped.
const POSITION_INTERVAL_MS = 20_000;

const renderProvider = ({ item }) => <ProviderPanel provider={item} hasTypeTag />;

const EmergencyNotice = () => {
	const callPhone = useCallPhone();
	return (
		<Notice
			tone="error"
			icon="warning"
			message="Hurt or blocking a lane?"
			action={{ label: "Call 911 first", onPress: () => callPhone("911") }}
		/>
	);
};

const ProviderList = ({ place }) => {
	const [kind, setKind] = useState("all");
	return (
		<PagedList
			query={useNearestLocationsQuery(place, PROVIDER_FILTERS[kind].params)}
			renderItem={renderProvider}
			header={
				<>
					<EmergencyNotice />
					<PositionPanel />
					<TypedPlacePanel />
					<ChipBar>
						{Object.entries(PROVIDER_FILTERS).map(([value, { label }]) => (
							<Chip
								key={value}
								role="radio"
								label={label}
								isSelected={value === kind}
								onPress={() => setKind(value)}
							/>
						))}
					</ChipBar>
				</>
			}
			offlineMessage="The list needs a data signal. A call to your dispatcher may still go through."
			empty={{
				icon: "build",
				tone: "error",
				title: "No providers listed",
				message: "Try another kind of help, or call your dispatcher.",
			}}
		/>
	);
};

export const RoadsideScreen = () => {
	const { place } = useDriverPlace();
	usePositionRefresh(POSITION_INTERVAL_MS);

	return (
		<Screen title="Roadside Assistance" isScrollable={!place}>
			{place ? (
				<ProviderList place={place} />
			) : (
				<>
					<EmergencyNotice />
					<PlacePrompt />
				</>
			)}
		</Screen>
	);
};
