import { useNavigation } from "@react-navigation/native";
import { View } from "react-native";

import { formatMile } from "./itinerary";
import { RestrictionList } from "./RestrictionList";
import { AppText } from "../../components/AppText";
import { ListRow } from "../../components/ListRow";
import { Notice } from "../../components/Notice";
import { SectionLabel } from "../../components/SectionLabel";
import {
	formatAge,
	formatCount,
	formatFeetAndInches,
	formatMiles,
	joinDetails,
} from "../../utils/format";
import { describeTruck } from "../../utils/trucks";

const NOTABLE_DISTANCE_MI = 0.1;
// Repaving or packed snow can take this much of a posted clearance.
const MIN_COMFORTABLE_MARGIN_IN = 6;

const listCautions = (route) =>
	[
		route.mayNeedPermit &&
			"This rig may need an oversize or overweight permit. The permit’s route governs.",
		route.avoidTolls && route.hasTolls && "We found no reasonable way around every toll.",
		...route.stops
			.filter((stop) => stop.offsetMi >= NOTABLE_DISTANCE_MI)
			.map(
				(stop) =>
					`The nearest truck-legal road is ${formatMiles(stop.offsetMi)} from ${stop.label}.`,
			),
		...route.localAccessRestrictions.map(
			({ note }) => `${note}. Use it only to reach your stop.`,
		),
	].filter(Boolean);

const AvoidedRestrictions = ({
	route: { avoidedRestrictions, addedDistanceMi },
	onPress,
}) =>
	avoidedRestrictions.length > 0 ? (
		<>
			<SectionLabel
				label={joinDetails(
					`${formatCount(avoidedRestrictions.length, "restriction")} avoided`,
					addedDistanceMi >= NOTABLE_DISTANCE_MI &&
						`${formatMiles(addedDistanceMi)} added`,
				)}
			/>
			<RestrictionList restrictions={avoidedRestrictions} onPress={onPress} />
		</>
	) : (
		<AppText variant="secondary">No mapped restriction forced a detour.</AppText>
	);

const TightestClearance = ({ clearance, truck, onPress }) => {
	const marginIn = clearance.limit - truck.heightIn;
	return (
		<ListRow
			icon="arrow-collapse-vertical"
			tone={marginIn < MIN_COMFORTABLE_MARGIN_IN ? "warning" : "success"}
			title={`Tightest clearance you pass: ${formatFeetAndInches(clearance.limit)}`}
			isTitleUnclipped
			subtitle={joinDetails(
				clearance.roadName,
				marginIn > 0 ? `${marginIn} in over your truck` : "no room to spare",
			)}
			onPress={onPress}
		/>
	);
};

const RoadReports = ({ posts }) => {
	const navigation = useNavigation();
	return (
		<>
			<SectionLabel label="Road conditions from drivers" />
			<View>
				{posts.map((post) => (
					<ListRow
						key={post.id}
						icon="warning"
						tone="warning"
						title={post.text}
						subtitle={joinDetails(
							`Near ${formatMile(post.distanceFromOriginMi).toLowerCase()}`,
							post.town,
							formatAge(post.createdAt),
						)}
						onPress={() => navigation.navigate("Post", { postId: post.id })}
					/>
				))}
			</View>
		</>
	);
};

export const RouteSummary = ({ route, posts = [], onRestrictionPress }) => {
	const clearance = route.tightestClearance;
	return (
		<>
			<Notice
				tone="success"
				icon="shield-checkmark"
				message={`Routed for ${describeTruck(route.truck)}`}
			/>
			{listCautions(route).map((caution, index) => (
				<Notice key={index} tone="warning" message={caution} />
			))}
			<AppText variant="secondary">
				Maps can be out of date. Always follow posted signs.
				{route.hasTolls && !route.avoidTolls && " This route has tolls."}
			</AppText>
			<AvoidedRestrictions route={route} onPress={onRestrictionPress} />
			{clearance && (
				<TightestClearance
					clearance={clearance}
					truck={route.truck}
					onPress={() => onRestrictionPress(clearance)}
				/>
			)}
			{posts.length > 0 && <RoadReports posts={posts} />}
		</>
	);
};
