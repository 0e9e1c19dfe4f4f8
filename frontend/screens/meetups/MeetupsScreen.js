import { useState } from "react";

import { MeetupRow } from "./MeetupRow";
import { useScheduleMeetup } from "./useScheduleMeetup";
import { Button } from "../../components/Button";
import { PagedPanelList } from "../../components/PagedPanelList";
import { Screen } from "../../components/Screen";
import { SegmentedControl } from "../../components/SegmentedControl";
import { useMeetupsQuery } from "../../queries/meetups";
import { listOptions } from "../../utils/options";

const PERIOD_OPTIONS = listOptions({ upcoming: "Upcoming", past: "Past" });
const EMPTY_STATES = {
	upcoming: {
		title: "Nothing planned",
		message: "Pick a stop and a time, and invite friends who run your way.",
	},
	past: {
		title: "No past meetups",
		message: "Meetups move here a few hours after they start.",
	},
};

export const MeetupsScreen = () => {
	const [period, setPeriod] = useState("upcoming");
	const scheduleMeetup = useScheduleMeetup();
	return (
		<Screen
			title="Meetups"
			isScrollable={false}
			footer={
				<Button
					label="Schedule a meetup"
					icon="calendar"
					onPress={() => scheduleMeetup()}
				/>
			}
		>
			<PagedPanelList
				query={useMeetupsQuery(period)}
				header={
					<SegmentedControl
						options={PERIOD_OPTIONS}
						value={period}
						onChange={setPeriod}
					/>
				}
				renderRow={(meetup) => <MeetupRow meetup={meetup} isPast={period === "past"} />}
				empty={{ icon: "calendar", ...EMPTY_STATES[period] }}
			/>
		</Screen>
	);
};
