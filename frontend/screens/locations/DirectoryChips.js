import { Chip, ChipBar } from "../../components/Chip";
import { toggleValue } from "../../components/fields/ChoiceField";
import { AMENITIES, SERVICES } from "../../utils/locations";

const QUICK_AMENITIES = ["showers", "apu_service"];

export const DirectoryChips = ({ filters, firstService, onChange }) => {
	// The service that the screen opened with stands first, where it is in view.
	const services = [...new Set([firstService, ...Object.keys(SERVICES)])].filter(Boolean);
	const serviceChips = services.map((service) => (
		<Chip
			key={service}
			label={SERVICES[service].label}
			icon={SERVICES[service].icon}
			isSelected={filters.service === service}
			onPress={() =>
				onChange({
					...filters,
					type: [],
					service: filters.service === service ? null : service,
				})
			}
		/>
	));
	return (
		<ChipBar>
			{serviceChips}
			<Chip
				label="Open now"
				isSelected={filters.openNow}
				onPress={() => onChange({ ...filters, openNow: !filters.openNow })}
			/>
			{QUICK_AMENITIES.map((amenity) => (
				<Chip
					key={amenity}
					label={AMENITIES[amenity].label}
					isSelected={filters.amenities.includes(amenity)}
					onPress={() =>
						onChange({ ...filters, amenities: toggleValue(filters.amenities, amenity) })
					}
				/>
			))}
		</ChipBar>
	);
};
