import { Fragment } from "react";
import { StyleSheet, View } from "react-native";

import { ItineraryRow } from "./ItineraryRow";
import { describeClocks } from "./TripOptions";
import { AppText } from "../../components/AppText";
import { EmptyState } from "../../components/EmptyState";
import { ListRow } from "../../components/ListRow";
import { Notice } from "../../components/Notice";
import { QueryState } from "../../components/QueryState";
import { formatLocalDate } from "../../utils/localTime";

const WEATHER_GAPS = {
	none: "No forecast for this trip, so wind, snow and ice aren’t checked.",
	partial: "The forecast ends before your trip does.",
};

const getDay = (item) => item?.arriveAt.slice(0, 10);

export const DayPlan = ({
	query,
	schedule,
	onHoursPress,
	onItemPress,
	onLocationPress,
}) => {
	if (!schedule) {
		return (
			<EmptyState
				icon="time"
				tone="success"
				title="How many hours do you have?"
				message="Tell us what’s left on your clock, and we’ll place your breaks and rests where you can park."
				action={{ label: "Set my hours", onPress: onHoursPress }}
			/>
		);
	}
	return (
		<>
			<QueryState
				query={query}
				placeholder={{ shape: "row", count: 5 }}
				offlineMessage="Planning your day needs signal."
			>
				{({ items, averageDieselPerGal, weatherCoverage }) => (
					<View>
						{items.map((item, index) => (
							<Fragment key={`${item.kind} ${item.arriveAt} ${index}`}>
								{getDay(item) !== getDay(items[index - 1]) && (
									<AppText role="heading" variant="label" style={styles.day}>
										{formatLocalDate(item.arriveAt, "EEEE, MMM d")}
									</AppText>
								)}
								<ItineraryRow
									item={item}
									averagePrice={averageDieselPerGal}
									isLast={index === items.length - 1}
									onPress={() => onItemPress(item)}
									onLocationPress={onLocationPress}
								/>
							</Fragment>
						))}
						{weatherCoverage in WEATHER_GAPS && (
							<Notice
								tone="neutral"
								icon="cloud-offline"
								message={WEATHER_GAPS[weatherCoverage]}
							/>
						)}
					</View>
				)}
			</QueryState>
			<ListRow
				icon="time"
				tone="success"
				title="Change hours or departure"
				subtitle={describeClocks(schedule)}
				onPress={onHoursPress}
			/>
			<AppText variant="secondary">
				This is a plan, not a logging device. Your ELD has the final word.
			</AppText>
		</>
	);
};

const styles = StyleSheet.create({
	day: { paddingVertical: 8 },
});
