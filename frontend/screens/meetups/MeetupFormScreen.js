import { addHours } from "date-fns/addHours";
import { parseISO } from "date-fns/parseISO";
import { startOfHour } from "date-fns/startOfHour";
import { subHours } from "date-fns/subHours";
import { useState } from "react";
import { useForm, useWatch } from "react-hook-form";

import { getMeetupPlace } from "./MeetupDetails";
import { MeetupPlaceField } from "./MeetupPlaceField";
import { Button } from "../../components/Button";
import { DateTimeField } from "../../components/fields/DateTimeField";
import { FormError, FormField } from "../../components/fields/FormField";
import { FriendsField } from "../../components/fields/FriendsField";
import { Screen } from "../../components/Screen";
import { useDiscardGuard } from "../../hooks/useDiscardGuard";
import { usePushOffer } from "../../hooks/usePushOffer";
import {
	useMeetupQuery,
	useSaveMeetupMutation,
	useVenueTimeQuery,
} from "../../queries/meetups";
import { joinDetails } from "../../utils/format";
import { formatOwnTime, formatVenueTime } from "../../utils/meetups";
import {
	createSubmitHandler,
	createTextRules,
	getConstraints,
} from "../../utils/validation";

const TITLE_RULES = createTextRules("MeetupRequest", "title", "Give the meetup a name.");
const MAX_INVITEE_COUNT = getConstraints("MeetupRequest", "inviteeIds").maxItems;
// A venue to the west can still be on the previous day.
const MAX_ZONE_DIFFERENCE_HOURS = 6;

// `startsAt` holds the venue's wall clock in the Date's local fields.
const createNewValues = (invitees = []) => ({
	title: "",
	place: null,
	startsAt: addHours(startOfHour(new Date()), 3),
	invitees,
});

const getMeetupValues = (meetup) => ({
	title: meetup.title,
	place: getMeetupPlace(meetup),
	startsAt: parseISO(meetup.startsAt.slice(0, 19)),
	invitees: meetup.participants
		.map(({ driver }) => driver)
		.filter(({ id }) => id !== meetup.hostId),
});

const StartField = ({ form }) => {
	const [place, startsAt] = useWatch({
		control: form.control,
		name: ["place", "startsAt"],
	});
	const [minimumDate] = useState(() => subHours(new Date(), MAX_ZONE_DIFFERENCE_HOURS));
	const venueTime = useVenueTimeQuery(place, startsAt).data;
	const hint = venueTime
		? joinDetails(`${formatVenueTime(venueTime)} at the meetup`, formatOwnTime(venueTime))
		: "The local time where you meet.";
	return (
		<FormField
			as={DateTimeField}
			form={form}
			name="startsAt"
			minimumDate={minimumDate}
			hint={hint}
		/>
	);
};

export const MeetupFormScreen = ({ navigation, route: { params = {} } }) => {
	const meetup = useMeetupQuery(params.meetupId).data;
	const [defaultValues] = useState(() =>
		meetup ? getMeetupValues(meetup) : createNewValues(params.invitees),
	);
	const form = useForm({ defaultValues });
	const allowLeaving = useDiscardGuard(form.formState.isDirty);
	const offerPush = usePushOffer();
	const saveMeetup = useSaveMeetupMutation(params.meetupId);

	const submitForm = createSubmitHandler(form, async (values) => {
		const { id } = await saveMeetup.mutateAsync(values);
		allowLeaving();
		if (params.meetupId) {
			navigation.goBack();
		} else {
			navigation.replace("Meetup", { meetupId: id });
			offerPush("Hear who’s coming, and get a reminder an hour before.");
		}
	});

	return (
		<Screen
			title={params.meetupId ? "Edit meetup" : "New meetup"}
			footer={
				<>
					<FormError form={form} />
					<Button
						label={params.meetupId ? "Save changes" : "Send invitations"}
						isLoading={saveMeetup.isPending}
						onPress={submitForm}
					/>
				</>
			}
		>
			<FormField
				form={form}
				name="title"
				label="Title"
				placeholder="Dinner before we shut down"
				rules={TITLE_RULES}
				enterKeyHint="done"
			/>
			<FormField
				as={MeetupPlaceField}
				form={form}
				name="place"
				label="Where"
				rules={{ required: "Find a stop or drop a pin." }}
			/>
			<StartField form={form} />
			<FormField
				as={FriendsField}
				form={form}
				name="invitees"
				label="Invite"
				maxCount={MAX_INVITEE_COUNT}
				rules={{ required: "Invite at least one friend." }}
			/>
		</Screen>
	);
};
