import { useEffect, useState } from "react";
import { StyleSheet, View } from "react-native";

import { LicenseDrawing } from "./LicenseDrawing";
import { AppText } from "../../components/AppText";
import { Button } from "../../components/Button";
import { EmptyState } from "../../components/EmptyState";
import { ListRow } from "../../components/ListRow";
import { Notice } from "../../components/Notice";
import { Panel, PanelList } from "../../components/Panel";
import { PhotoPermissionNotice } from "../../components/PhotoPermissionNotice";
import { LocalPhoto } from "../../components/RemotePhoto";
import { Screen } from "../../components/Screen";
import { Row } from "../../components/Stacks";
import { useAdapters } from "../../context/AdaptersContext";
import { usePalette } from "../../context/PaletteContext";
import { usePhotoPicker } from "../../hooks/usePhotoPicker";
import { usePushOffer } from "../../hooks/usePushOffer";
import { useAccountQuery } from "../../queries/accounts";
import {
	useLatestVerificationQuery,
	useSubmitLicenseMutation,
} from "../../queries/verification";
import { RADII } from "../../theme/metrics";
import { describeError } from "../../utils/errorMessages";
import { formatAge } from "../../utils/format";

const TITLE = "Verification";

const Benefits = () => (
	<PanelList>
		<ListRow
			icon="people"
			title="Add friends and chat"
			subtitle="With drivers who are verified too"
		/>
		<ListRow
			icon="radio"
			tone="success"
			title="Show up in Nearby"
			subtitle="Only if you turn it on"
		/>
		<ListRow
			icon="calendar"
			tone="warning"
			title="Plan meetups"
			subtitle="Coffee or dinner down the road"
		/>
	</PanelList>
);

const PrivacyNotice = () => (
	<Notice
		tone="success"
		icon="lock-closed"
		message="Only moderators see the photo. We delete it 30 days after they decide."
	/>
);

const LicenseForm = ({ isRejected, rejectionReason }) => {
	const { photos } = useAdapters();
	const backgroundColor = usePalette().tones.info.background;
	const offerPush = usePushOffer();
	const submitLicense = useSubmitLicenseMutation();
	const [photo, setPhoto] = useState(null);
	const showPhoto = ([pickedPhoto]) => setPhoto((current) => pickedPhoto ?? current);
	const { pickPhotos, deniedSources } = usePhotoPicker({
		recoveryKey: "license",
		onRecovered: showPhoto,
	});

	// The phone keeps no copy of the license.
	useEffect(() => (photo ? () => photos.remove(photo) : undefined), [photo, photos]);

	const sendPhoto = () =>
		submitLicense.mutateAsync(photo).then(
			() => offerPush("Hear as soon as a moderator has checked your license."),
			// The footer shows the failure.
			() => {},
		);
	const getSourceProps = (source) => ({
		isFlexible: true,
		isCompact: Boolean(photo),
		disabled: submitLicense.isPending || deniedSources.includes(source),
		onPress: async () => showPhoto(await pickPhotos(source)),
	});

	const footer = (
		<>
			<PhotoPermissionNotice deniedSources={deniedSources} />
			{submitLicense.isError && (
				<Notice tone="error" message={describeError(submitLicense.error)} />
			)}
			<Row>
				<Button
					label="Choose photo"
					icon="images"
					variant="secondary"
					{...getSourceProps("library")}
				/>
				<Button
					label={photo ? "Retake" : "Take photo"}
					icon="camera"
					variant={photo ? "secondary" : "primary"}
					{...getSourceProps("camera")}
				/>
			</Row>
			{photo && (
				<Button
					label="Send for review"
					isLoading={submitLicense.isPending}
					onPress={sendPhoto}
				/>
			)}
		</>
	);

	return (
		<Screen title={TITLE} footer={footer}>
			{isRejected && (
				<Notice tone="error" message={`We need another photo. ${rejectionReason}`} />
			)}
			<Panel>
				<View style={[styles.preview, { backgroundColor }]}>
					{photo ? (
						<LocalPhoto
							photo={photo}
							label="Your license"
							contentFit="contain"
							style={styles.photo}
						/>
					) : (
						<LicenseDrawing />
					)}
				</View>
				<AppText variant="screenTitle">
					{photo ? "Can you read every line?" : "Show us your CDL"}
				</AppText>
				<AppText tone="neutral">
					Photograph the front, flat and without glare, with all four corners in view.
				</AppText>
			</Panel>
			<PrivacyNotice />
			<Benefits />
		</Screen>
	);
};

export const VerificationScreen = ({ navigation }) => {
	const accountQuery = useAccountQuery();
	const state = accountQuery.data.verification;
	const latest = useLatestVerificationQuery().data;

	if (state === "none" || state === "rejected") {
		return (
			<LicenseForm
				isRejected={state === "rejected"}
				rejectionReason={latest?.reason ?? ""}
			/>
		);
	}
	if (state === "pending") {
		const sentText = latest ? `You sent it ${formatAge(latest.submittedAt)}. ` : "";
		return (
			<Screen title={TITLE} onRefresh={accountQuery.refetch}>
				<EmptyState
					icon="hourglass"
					tone="warning"
					title="Your license is in review"
					message={`${sentText}We’ll tell you once a moderator has looked.`}
				/>
				<PrivacyNotice />
				<Benefits />
			</Screen>
		);
	}
	const openFriends = () =>
		navigation.navigate("Tabs", { screen: "Friends" }, { pop: true });
	return (
		<Screen
			title={TITLE}
			footer={<Button label="Find friends" icon="people" onPress={openFriends} />}
		>
			<EmptyState
				icon="check-decagram"
				tone="success"
				title="You’re verified"
				message="Other drivers see the blue check next to your name."
			/>
			<Benefits />
		</Screen>
	);
};

const styles = StyleSheet.create({
	preview: { borderRadius: RADII.field, overflow: "hidden" },
	photo: { aspectRatio: 1.6 },
});
