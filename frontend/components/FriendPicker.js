import { useState } from "react";

import { Button } from "./Button";
import { DriverRow } from "./DriverRow";
import { FriendList } from "./FriendList";
import { FullScreenModal } from "./FullScreenModal";
import { Icon } from "./Icon";
import { Notice } from "./Notice";
import { Screen } from "./Screen";
import { Touchable } from "./Touchable";

const FriendChecklist = ({
	title,
	initialDrivers = [],
	lockedIds = [],
	maxCount,
	onSelect,
	onClose,
}) => {
	const [drivers, setDrivers] = useState(initialDrivers);
	const isFull = drivers.length >= maxCount;

	const renderRow = (driver) => {
		const isLocked = lockedIds.includes(driver.id);
		const isChecked = isLocked || drivers.some(({ id }) => id === driver.id);
		const toggleDriver = () =>
			setDrivers(
				isChecked ? drivers.filter(({ id }) => id !== driver.id) : [...drivers, driver],
			);
		const checkmark = (
			<Icon
				name={isChecked ? "checkmark-circle" : "ellipse-outline"}
				size={26}
				tone={isChecked && !isLocked ? "info" : "neutral"}
			/>
		);
		return (
			<Touchable
				isSubtle
				role="checkbox"
				label={driver.displayName}
				aria-checked={isChecked}
				disabled={isLocked || (isFull && !isChecked)}
				onPress={toggleDriver}
			>
				<DriverRow driver={driver} onPress={null} trailing={checkmark} />
			</Touchable>
		);
	};

	const finishPicking = () => {
		onClose();
		onSelect(drivers);
	};
	return (
		<Screen
			title={title}
			isScrollable={false}
			onBack={onClose}
			footer={
				<>
					{isFull && <Notice message="That’s as many as you can add." />}
					<Button
						label={drivers.length > 0 ? `Done (${drivers.length})` : "Done"}
						onPress={finishPicking}
					/>
				</>
			}
		>
			<FriendList renderRow={renderRow} />
		</Screen>
	);
};

/** Lets the driver check up to `maxCount` friends. Those in `lockedIds` are in already. */
export const FriendPicker = ({ isOpen, ...props }) => (
	<FullScreenModal isOpen={isOpen} onClose={props.onClose}>
		<FriendChecklist {...props} />
	</FullScreenModal>
);
