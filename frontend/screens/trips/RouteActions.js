import { describeEta } from "./itinerary";
import { Button } from "../../components/Button";
import { Chip, ChipBar } from "../../components/Chip";
import { SatelliteViewer } from "../../components/map/SatelliteViewer";
import { Row } from "../../components/Stacks";
import { useShareText } from "../../hooks/useShareText";

export const RouteActions = ({ itinerary, hasSchedule, onGatePress, onHoursPress }) => {
	const shareText = useShareText();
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
					onPress={() => shareText(describeEta(itinerary))}
				/>
			) : (
				<Button label="Plan my day" icon="time" isFlexible onPress={onHoursPress} />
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
