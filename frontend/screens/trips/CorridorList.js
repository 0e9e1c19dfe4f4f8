import { useState } from "react";

import { CATEGORIES, describeCorridorPosition, sortByPrice } from "./corridor";
import { Chip, ChipBar } from "../../components/Chip";
import { IconButton } from "../../components/IconButton";
import { LocationRow } from "../../components/LocationRow";
import { SheetList } from "../../components/map/SheetList";
import { Divider } from "../../components/Panel";
import { useCallPhone } from "../../hooks/useCallPhone";
import { useCurrentTime } from "../../hooks/useCurrentTime";
import { formatPhone } from "../../utils/format";

const FUEL_ORDERS = [
	{ value: "price", label: "Cheapest first" },
	{ value: "route", label: "In driving order" },
];
const STOP_CATEGORIES = ["parking", "scales", "stops", "help"].map((value) => ({
	value,
	...CATEGORIES[value],
}));

/** The corridor's fuel when `isFuel`, and otherwise its other locations by category. */
export const CorridorList = ({
	query,
	header,
	isFuel,
	driverMile,
	stops,
	onOpen,
	onAdd,
}) => {
	const now = useCurrentTime();
	const callPhone = useCallPhone();
	const options = isFuel ? FUEL_ORDERS : STOP_CATEGORIES;
	const [choice, setChoice] = useState(options[0].value);
	const [includesPassed, setIncludesPassed] = useState(false);
	const category = CATEGORIES[isFuel ? "fuel" : choice];
	// The last mile counts as ahead, since the driver may be parked right there.
	const firstMile = includesPassed ? 0 : (driverMile ?? 0) - 1;
	const locations = query.data?.locations.filter(
		(location) =>
			category.includes(location) && location.distanceFromOriginMi >= firstMile,
	);

	const getAction = (location) => {
		if (choice === "help" && location.phone) {
			return {
				icon: "call",
				label: `Call ${location.name}`,
				onPress: () => callPhone(location.phone),
			};
		}
		return stops.some(({ locationId }) => locationId === location.id)
			? { icon: "checkmark", label: `${location.name} is on the route`, disabled: true }
			: {
					icon: "add",
					label: `Add ${location.name} to the route`,
					onPress: () => onAdd(location),
				};
	};

	return (
		<SheetList
			query={{
				...query,
				data: locations && choice === "price" ? sortByPrice(locations, now) : locations,
			}}
			keyExtractor={({ id, distanceFromOriginMi }) => `${id} ${distanceFromOriginMi}`}
			header={
				<>
					{header}
					<ChipBar>
						{options.map(({ value, label, icon }) => (
							<Chip
								key={value}
								role="radio"
								label={label}
								icon={icon}
								isSelected={value === choice}
								onPress={() => setChoice(value)}
							/>
						))}
						{driverMile > 1 && (
							<Chip
								label="Behind me too"
								isSelected={includesPassed}
								onPress={() => setIncludesPassed(!includesPassed)}
							/>
						)}
					</ChipBar>
				</>
			}
			placeholder={{ shape: "row", count: 5 }}
			empty={{
				icon: category.icon,
				tone: "neutral",
				title: "None ahead",
				message: "The directory lists none within 5 miles of the rest of this route.",
			}}
			ItemSeparatorComponent={Divider}
			renderItem={({ item }) => (
				<LocationRow
					location={item}
					distanceText={describeCorridorPosition(item, driverMile)}
					detail={
						choice === "help" && item.phone ? formatPhone(item.phone) : item.address
					}
					isFuelList={isFuel}
					trailing={<IconButton tone="info" {...getAction(item)} />}
					onPress={() => onOpen(item)}
				/>
			)}
		/>
	);
};
