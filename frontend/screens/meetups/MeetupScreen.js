import { useNavigation } from "@react-navigation/native";

import { MeetupDetails } from "./MeetupDetails";
import { Button } from "../../components/Button";
import { useConfirmation } from "../../components/Confirmation";
import { QueryState } from "../../components/QueryState";
import { Screen } from "../../components/Screen";
import { useSnackbar } from "../../components/Snackbar";
import { Row } from "../../components/Stacks";
import { usePushOffer } from "../../hooks/usePushOffer";
import { useAccount } from "../../queries/accounts";
import {
	useCancelMeetupMutation,
	useMeetupQuery,
	useMeetupResponseMutation,
} from "../../queries/meetups";
import { playLightHaptic } from "../../utils/haptics";

const HostActions = ({ meetup }) => {
	const navigation = useNavigation();
	const requestConfirmation = useConfirmation();
	const { showError } = useSnackbar();
	const cancelMeetup = useCancelMeetupMutation(meetup.id);

	const confirmCancellation = async () => {
		const isConfirmed = await requestConfirmation({
			title: "Cancel this meetup?",
			message: "Everyone you invited will be told.",
			confirmLabel: "Yes, cancel it",
			cancelLabel: "Keep it",
		});
		if (isConfirmed) {
			cancelMeetup.mutate(undefined, { onError: showError });
		}
	};

	return (
		<Row>
			<Button
				isFlexible
				variant="error"
				label="Cancel meetup"
				isLoading={cancelMeetup.isPending}
				onPress={confirmCancellation}
			/>
			<Button
				isFlexible
				label="Edit"
				icon="create"
				onPress={() => navigation.navigate("MeetupForm", { meetupId: meetup.id })}
			/>
		</Row>
	);
};

const InviteeActions = ({ meetup }) => {
	const { showError } = useSnackbar();
	const offerPush = usePushOffer();
	const respond = useMeetupResponseMutation(meetup.id);
	const isGoing = meetup.ownResponse === "going";
	const hasDeclined = meetup.ownResponse === "declined";

	const getResponseProps = (response) => ({
		isFlexible: true,
		"aria-selected": meetup.ownResponse === response,
		isLoading: respond.isPending && respond.variables === response,
		disabled: respond.isPending,
		onPress: () => {
			playLightHaptic();
			respond.mutate(response, {
				onSuccess: () =>
					response === "going" &&
					offerPush("Get a reminder an hour before, and hear if plans change."),
				onError: showError,
			});
		},
	});

	return (
		<Row>
			<Button
				label={hasDeclined ? "You declined" : "Can’t make it"}
				variant={hasDeclined ? "error" : "secondary"}
				{...getResponseProps("declined")}
			/>
			<Button
				label={isGoing ? "You’re going" : "I’m going"}
				icon="checkmark"
				variant={isGoing ? "success" : "primary"}
				{...getResponseProps("going")}
			/>
		</Row>
	);
};

export const MeetupScreen = ({ route }) => {
	const meetupQuery = useMeetupQuery(route.params.meetupId);
	const meetup = meetupQuery.error?.status === 404 ? undefined : meetupQuery.data;
	const isOpen = meetup && !meetup.cancelled && !meetup.hasEnded;
	const Actions = useAccount().id === meetup?.hostId ? HostActions : InviteeActions;
	return (
		<Screen
			title="Meetup"
			onRefresh={meetupQuery.refetch}
			footer={isOpen && <Actions meetup={meetup} />}
		>
			<QueryState query={meetupQuery} placeholder={{ count: 2 }}>
				{() => <MeetupDetails meetup={meetup} />}
			</QueryState>
		</Screen>
	);
};
