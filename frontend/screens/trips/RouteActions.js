import { useState } from "react";

import { describeEta } from "./itinerary";
import { Button } from "../../components/Button";
import { Chip, ChipBar } from "../../components/Chip";
import { SatelliteViewer } from "../../components/map/SatelliteViewer";
import { ShareSheet } from "../../components/ShareSheet";
import { Row } from "../../components/Stacks";

export const RouteActions = ({ itinerary, hasSchedule, onGatePress, onHoursPress }) => {
	const [isSharing, setIsSharing] = useState(false);
	return (
		<Row gap={8}>
			<Button
				label="See gate"
				icon="earth"
				variant="secondary"
				isFlexible
				onPress={onGatePress}
			/>
			{hasSchedule ? (
				<Button
					label="Share ETA"
					icon="share-outline"
					isFlexible
					disabled={!itinerary}
					onPress={() => setIsSharing(true)}
				/>
			) : (
				<Button label="Plan my day" icon="time" isFlexible onPress={onHoursPress} />
			)}
			{hasSchedule && itinerary && (
				<ShareSheet
					text={describeEta(itinerary)}
					isOpen={isSharing}
					onClose={() => setIsSharing(false)}
				/>
			)}
		</Row>
	);
};

/** The close satellite view of `stop`, with a way to each of the route's other stops. */
export const StopViewer = ({ stops, stop, onChange }) => (
	<SatelliteViewer
		place={stop}
		onClose={() => onChange(null)}
		footer={
			<ChipBar>
				{[...stops].reverse().map((other, index) => (
					<Chip
						key={index}
						role="radio"
						label={other.label}
						isSelected={other === stop}
						onPress={() => onChange(other)}
					/>
				))}
			</ChipBar>
		}
	/>
);
