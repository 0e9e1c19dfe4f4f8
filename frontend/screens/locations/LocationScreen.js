import { createURL } from "expo-linking";
import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { useDispatch, useSelector } from "react-redux";

import { LocationFacts } from "./LocationFacts";
import { LocationOverview } from "./LocationOverview";
import { ReportControl } from "./ReportControls";
import { ReviewPanel } from "./ReviewPanel";
import { useQueuedReviews } from "./useQueuedReviews";
import { AppText } from "../../components/AppText";
import { Button } from "../../components/Button";
import { IconButton } from "../../components/IconButton";
import { MapPin } from "../../components/map/MapPin";
import { MapScreen } from "../../components/map/MapScreen";
import { SatelliteViewer } from "../../components/map/SatelliteViewer";
import { SheetList } from "../../components/map/SheetList";
import { ModalSheet } from "../../components/ModalSheet";
import { QueryState } from "../../components/QueryState";
import { QueuedWriteStatus } from "../../components/QueuedWriteStatus";
import { ReportSheet } from "../../components/ReportSheet";
import { Screen } from "../../components/Screen";
import { SectionLabel } from "../../components/SectionLabel";
import { ShareSheet } from "../../components/ShareSheet";
import { useSnackbar } from "../../components/Snackbar";
import { Column, Row } from "../../components/Stacks";
import { useCallPhone } from "../../hooks/useCallPhone";
import { useOpenPlanner } from "../../hooks/useRouteTo";
import { useAccount } from "../../queries/accounts";
import { useLocationQuery, useReviewsQuery } from "../../queries/locations";
import { selectTripDraft, stopInserted } from "../../store/tripDraft";
import { BUTTON_HEIGHT } from "../../theme/metrics";
import { computeBoundsAround } from "../../utils/geometry";
import { LOCATION_TYPES, convertToStop, formatCredits } from "../../utils/locations";
import { formatCoordinates } from "../../utils/positions";
import { findInsertionProblem } from "../../utils/stops";

const VIEW_RADIUS_MI = 0.15;
const PROBLEMS = [
	"Closed for good",
	"Wrong spot on the map",
	"No trucks allowed",
	"Wrong hours or phone",
	"Listed twice",
	"Something else",
];

const createMap = (location) => {
	const { icon, fill } = LOCATION_TYPES[location.type];
	const element = <MapPin icon={icon} fill={fill} />;
	return {
		bounds: computeBoundsAround(location, VIEW_RADIUS_MI),
		markers: [{ id: location.id, position: location, label: location.name, element }],
		// The pin stands between the header's buttons, since the sheet leaves little else.
		coveredTop: 0,
	};
};

const describeForSharing = ({ id, name, address, ...position }) =>
	[name, address, formatCoordinates(position), createURL(`/locations/${id}`)]
		.filter(Boolean)
		.join("\n");

const useAddToRoute = () => {
	const dispatch = useDispatch();
	const { stops } = useSelector(selectTripDraft);
	const { showMessage } = useSnackbar();
	const openPlanner = useOpenPlanner();
	return (location) => {
		const stop = convertToStop(location);
		const problem = findInsertionProblem(stops, stop);
		if (problem) {
			showMessage(problem, "information-circle");
		} else {
			dispatch(stopInserted(stop));
		}
		openPlanner();
	};
};

const LocationDetail = ({ navigation, location }) => {
	const account = useAccount();
	const reviewsQuery = useReviewsQuery(location.id);
	const queuedReviews = useQueuedReviews(location.id);
	const addToRoute = useAddToRoute();
	const callPhone = useCallPhone();
	const [openSheet, setOpenSheet] = useState(null);
	const [reportKinds, setReportKinds] = useState([]);
	const [reportedReviewId, setReportedReviewId] = useState(null);
	const hasOwnReview = queuedReviews.length > 0 || reviewsQuery.data?.[0]?.isOwn;

	const closeSheet = () => setOpenSheet(null);
	const openReports = (kinds) => {
		setReportKinds(kinds);
		setOpenSheet(kinds.length > 0 ? "status" : "problem");
	};
	const openReviewForm = () => navigation.navigate("Review", { locationId: location.id });
	const callLocation = () => callPhone(location.phone);
	const getReviewAction = (review) =>
		review.isOwn
			? {
					icon: "create-outline",
					label: "Edit or delete your review",
					onPress: openReviewForm,
				}
			: {
					icon: "flag-outline",
					label: "Report this review",
					onPress: () => {
						setReportedReviewId(review.id);
						setOpenSheet("review");
					},
				};

	const header = (
		<>
			<View style={styles.spacer} />
			{account.role === "moderator" && (
				<IconButton
					icon="create-outline"
					label="Edit this location"
					onPress={() =>
						navigation.navigate("LocationEditor", { locationId: location.id })
					}
				/>
			)}
			<IconButton
				icon="earth"
				label="Satellite view"
				onPress={() => setOpenSheet("satellite")}
			/>
			<IconButton
				icon="share-outline"
				label="Share"
				onPress={() => setOpenSheet("share")}
			/>
		</>
	);
	const footer = (
		<Row gap={8}>
			{location.phone && (
				<Button
					accessibilityLabel={`Call ${location.name}`}
					icon="call"
					variant="secondary"
					onPress={callLocation}
					style={styles.call}
				/>
			)}
			<Button
				label="Report"
				variant="secondary"
				onPress={() => openReports(location.reportKinds)}
			/>
			<Button
				label="Add to route"
				icon="add"
				isFlexible
				onPress={() => addToRoute(location)}
			/>
		</Row>
	);

	return (
		<>
			<MapScreen
				map={createMap(location)}
				header={header}
				footer={footer}
				sheetFraction={0.76}
			>
				<SheetList
					query={reviewsQuery}
					header={
						<>
							<LocationOverview
								location={location}
								onReportPress={(kind) => openReports([kind])}
							/>
							<LocationFacts
								location={location}
								onCall={callLocation}
								onProblemPress={() => setOpenSheet("problem")}
							/>
							<SectionLabel
								label="Reviews"
								action={{
									label: hasOwnReview ? "Edit your review" : "Write a review",
									onPress: openReviewForm,
								}}
							/>
							{queuedReviews.map((item) => (
								<ReviewPanel
									key={item.id}
									review={{ ...item, ...item.payload, author: account }}
								>
									<QueuedWriteStatus item={item} />
								</ReviewPanel>
							))}
						</>
					}
					footer={
						<AppText variant="secondary">
							{formatCredits(location.publishers ?? [])}
						</AppText>
					}
					placeholder={{ count: 1 }}
					offlineMessage="Reviews will load when you have signal again."
					empty={
						!hasOwnReview && {
							icon: "star-outline",
							tone: "warning",
							title: "No reviews yet",
							message: "Been here? Tell the next driver what to expect.",
						}
					}
					renderItem={({ item }) => (
						<ReviewPanel review={item} action={getReviewAction(item)} />
					)}
				/>
			</MapScreen>
			<ModalSheet
				title="Tell other drivers"
				isOpen={openSheet === "status"}
				onClose={closeSheet}
			>
				<Column gap={18}>
					{reportKinds.map((kind) => (
						<ReportControl
							key={kind}
							location={location}
							kind={kind}
							onSent={closeSheet}
						/>
					))}
				</Column>
			</ModalSheet>
			<ReportSheet
				title="Something is wrong here"
				path={`/locations/${location.id}/problems`}
				reasons={PROBLEMS}
				isOpen={openSheet === "problem"}
				onClose={closeSheet}
			/>
			<ReportSheet
				title="Report this review"
				path={`/locations/${location.id}/reviews/${reportedReviewId}/reports`}
				isOpen={openSheet === "review"}
				onClose={closeSheet}
			/>
			<ShareSheet
				text={describeForSharing(location)}
				locationId={location.id}
				isOpen={openSheet === "share"}
				onClose={closeSheet}
			/>
			<SatelliteViewer
				place={openSheet === "satellite" ? convertToStop(location) : null}
				onClose={closeSheet}
			/>
		</>
	);
};

export const LocationScreen = ({ navigation, route: { params } }) => {
	const locationQuery = useLocationQuery(params.locationId);
	return locationQuery.data && locationQuery.error?.status !== 404 ? (
		<LocationDetail navigation={navigation} location={locationQuery.data} />
	) : (
		<Screen title="Place">
			<QueryState
				query={locationQuery}
				offlineMessage="Places that you’ve opened before work without signal. This one needs it."
			/>
		</Screen>
	);
};

const styles = StyleSheet.create({
	spacer: { flex: 1, pointerEvents: "none" },
	call: { width: BUTTON_HEIGHT, paddingHorizontal: 0, gap: 0 },
});
