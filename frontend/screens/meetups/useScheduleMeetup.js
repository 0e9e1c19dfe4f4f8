import { useNavigation } from "@react-navigation/native";

import { useVerificationGate } from "../../hooks/useVerificationGate";

/** Returns a function that opens the meetup form, optionally with `invitees` chosen. */
export const useScheduleMeetup = () => {
	const navigation = useNavigation();
	const runIfVerified = useVerificationGate();
	return (invitees = []) =>
		runIfVerified("schedule meetups", () =>
			navigation.navigate("MeetupForm", { invitees }),
		);
};
