import { useState } from "react";
import { StyleSheet } from "react-native";

import { useConfirmation } from "../../components/Confirmation";
import { IconButton } from "../../components/IconButton";
import { MenuSheet } from "../../components/MenuSheet";
import { ReportSheet } from "../../components/ReportSheet";
import { useSession } from "../../context/SessionContext";

/** Delete for the author of a post or comment, and Report for everyone else. */
export const ContentMenu = ({ noun, author, reportsPath, onDelete }) => {
	const { session } = useSession();
	const requestConfirmation = useConfirmation();
	// Each sheet is mounted at its first use, which keeps list rows light. undefined is unmounted.
	const [isMenuOpen, setIsMenuOpen] = useState(undefined);
	const [isReportOpen, setIsReportOpen] = useState(undefined);

	const confirmDeletion = async () => {
		const isConfirmed = await requestConfirmation({
			title: `Delete this ${noun}?`,
			message: "Its points come off your score.",
			confirmLabel: `Delete ${noun}`,
		});
		if (isConfirmed) {
			onDelete();
		}
	};
	const item =
		author.id === session.userId
			? { label: "Delete", icon: "trash", tone: "error", onPress: confirmDeletion }
			: {
					label: `Report this ${noun}`,
					icon: "flag",
					tone: "error",
					onPress: () => setIsReportOpen(true),
				};

	return (
		<>
			<IconButton
				variant="plain"
				tone="neutral"
				icon="ellipsis-horizontal"
				label={`Options for this ${noun}`}
				onPress={() => setIsMenuOpen(true)}
				style={styles.button}
			/>
			{isMenuOpen !== undefined && (
				<MenuSheet
					title={`${author.displayName}’s ${noun}`}
					items={[item]}
					isOpen={isMenuOpen}
					onClose={() => setIsMenuOpen(false)}
				/>
			)}
			{isReportOpen !== undefined && (
				<ReportSheet
					title={`Report this ${noun}`}
					path={reportsPath}
					isOpen={isReportOpen}
					onClose={() => setIsReportOpen(false)}
				/>
			)}
		</>
	);
};

const styles = StyleSheet.create({
	button: { marginRight: -10 },
});
