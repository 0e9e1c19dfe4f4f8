import { useNavigation } from "@react-navigation/native";
import { useState } from "react";

import { useConfirmation } from "../../components/Confirmation";
import { SwitchField } from "../../components/fields/SwitchField";
import { ListRow } from "../../components/ListRow";
import { MenuSheet } from "../../components/MenuSheet";
import { useAppearanceSetting } from "../../context/PaletteContext";
import { useNearbyVisibility } from "../../hooks/useNearbyVisibility";
import { useSignOutMutation } from "../../queries/auth";
import { useModerationSummaryQuery } from "../../queries/moderation";
import { useQueuedWrites } from "../../queries/writeQueue";
import { formatCount } from "../../utils/format";

const APPEARANCES = {
	system: { label: "Match the phone", icon: "phone-portrait" },
	light: { label: "Light", icon: "sunny" },
	dark: { label: "Dark", icon: "moon" },
};

export const ModerationRow = () => {
	const navigation = useNavigation();
	const summary = useModerationSummaryQuery().data;
	const waitingCount = summary && summary.verificationCount + summary.reportedTargetCount;
	return (
		<ListRow
			icon="shield-checkmark"
			tone="warning"
			title="Moderation"
			subtitle={
				waitingCount > 0
					? `${formatCount(waitingCount, "item")} waiting`
					: "Queues and editors"
			}
			onPress={() => navigation.navigate("Moderation")}
		/>
	);
};

export const NearbyRow = () => {
	const { isVisible, isSaving, setVisible } = useNearbyVisibility();
	return (
		<SwitchField
			icon="radio"
			tone="success"
			label="Show me in Nearby"
			description="To about a mile, never exact"
			disabled={isSaving}
			value={isVisible}
			onChange={setVisible}
		/>
	);
};

export const ThemeRow = () => {
	const { appearance, saveAppearance } = useAppearanceSetting();
	const [isOpen, setIsOpen] = useState(false);
	return (
		<>
			<ListRow
				icon="contrast"
				title="Theme"
				subtitle={APPEARANCES[appearance].label}
				onPress={() => setIsOpen(true)}
			/>
			<MenuSheet
				title="Theme"
				isOpen={isOpen}
				onClose={() => setIsOpen(false)}
				items={Object.entries(APPEARANCES).map(([value, item]) => ({
					...item,
					isSelected: value === appearance,
					onPress: () => saveAppearance(value),
				}))}
			/>
		</>
	);
};

export const SignOutRow = () => {
	const requestConfirmation = useConfirmation();
	const signOut = useSignOutMutation();
	const unsentCount = useQueuedWrites().length;

	const confirmSignOut = async () => {
		const isConfirmed = await requestConfirmation({
			title: "Sign out?",
			message:
				unsentCount > 0
					? `${formatCount(unsentCount, "unsent item")} will wait on this phone until you sign in again.`
					: "You’ll need your email and password to get back in.",
			confirmLabel: "Sign out",
		});
		if (isConfirmed) {
			signOut.mutate();
		}
	};

	return (
		<ListRow icon="log-out" tone="neutral" title="Sign out" onPress={confirmSignOut} />
	);
};
