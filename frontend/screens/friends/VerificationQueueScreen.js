import { useState } from "react";
import { StyleSheet } from "react-native";

import { RejectionSheet } from "./RejectionSheet";
import { Button } from "../../components/Button";
import { DriverRow } from "../../components/DriverRow";
import { Notice } from "../../components/Notice";
import { PagedList } from "../../components/PagedList";
import { Panel } from "../../components/Panel";
import { PhotoViewer } from "../../components/PhotoViewer";
import { RemotePhoto } from "../../components/RemotePhoto";
import { Screen } from "../../components/Screen";
import { useSnackbar } from "../../components/Snackbar";
import { Row } from "../../components/Stacks";
import { Tag } from "../../components/Tag";
import { Touchable } from "../../components/Touchable";
import { usePalette } from "../../context/PaletteContext";
import {
	useVerificationDecisionMutation,
	useVerificationQueueQuery,
} from "../../queries/verification";
import { RADII } from "../../theme/metrics";
import { formatAge, joinDetails } from "../../utils/format";
import { STATE_NAMES } from "../../utils/states";

const ApplicationPanel = ({ application, isDeciding, onZoom, onApprove, onReject }) => {
	const { driver, photoUrl, previousReason, submittedAt } = application;
	const backgroundColor = usePalette().fieldBackground;
	const name = driver.displayName;
	return (
		<Panel style={styles.panel}>
			<DriverRow
				driver={driver}
				subtitle={joinDetails(
					STATE_NAMES[driver.homeState],
					`sent ${formatAge(submittedAt)}`,
				)}
			/>
			{previousReason && (
				<Notice tone="warning" message={`Rejected before: ${previousReason}`} />
			)}
			<Touchable isSubtle label={`Zoom in on the license of ${name}`} onPress={onZoom}>
				<RemotePhoto
					path={photoUrl}
					label="License"
					cachePolicy="none"
					contentFit="contain"
					style={[styles.photo, { backgroundColor }]}
				/>
				<Tag label="Zoom" icon="expand" tone="info" style={styles.zoomTag} />
			</Touchable>
			<Row>
				<Button
					isFlexible
					variant="error"
					label="Reject"
					accessibilityLabel={`Reject ${name}`}
					disabled={isDeciding}
					onPress={onReject}
				/>
				<Button
					isFlexible
					label="Approve"
					icon="checkmark"
					accessibilityLabel={`Approve ${name}`}
					disabled={isDeciding}
					onPress={onApprove}
				/>
			</Row>
		</Panel>
	);
};

export const VerificationQueueScreen = () => {
	const { showMessage, showError } = useSnackbar();
	const decide = useVerificationDecisionMutation();
	const [zoomedUrl, setZoomedUrl] = useState(null);
	const [rejectedId, setRejectedId] = useState(null);

	const approveApplication = ({ id, driver }) =>
		decide.mutate(
			{ id },
			{
				onSuccess: () => showMessage(`${driver.displayName} is verified`),
				onError: showError,
			},
		);
	const rejectApplication = async (reason) => {
		try {
			await decide.mutateAsync({ id: rejectedId, reason });
			showMessage("Rejected. The driver can send another photo.");
		} catch (error) {
			if (error.code !== "verification_already_decided") {
				throw error;
			}
			showError(error);
		}
		setRejectedId(null);
	};

	return (
		<Screen title="Verification queue" isScrollable={false}>
			<PagedList
				query={useVerificationQueueQuery()}
				renderItem={({ item }) => (
					<ApplicationPanel
						application={item}
						isDeciding={decide.isPending}
						onZoom={() => setZoomedUrl(item.photoUrl)}
						onApprove={() => approveApplication(item)}
						onReject={() => setRejectedId(item.id)}
					/>
				)}
				empty={{
					icon: "checkmark-done",
					tone: "success",
					title: "All caught up",
					message: "No license is waiting. Pull down to check again.",
				}}
			/>
			<PhotoViewer
				paths={[zoomedUrl]}
				index={zoomedUrl && 0}
				cachePolicy="none"
				onIndexChange={() => setZoomedUrl(null)}
			/>
			<RejectionSheet
				isOpen={rejectedId !== null}
				onClose={() => setRejectedId(null)}
				onReject={rejectApplication}
			/>
		</Screen>
	);
};

const styles = StyleSheet.create({
	panel: { paddingTop: 6 },
	photo: { aspectRatio: 1.6, borderRadius: RADII.field },
	zoomTag: { position: "absolute", right: 8, bottom: 8 },
});
