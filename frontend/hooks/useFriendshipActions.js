import { usePushOffer } from "./usePushOffer";
import { useVerificationGate } from "./useVerificationGate";
import { useConfirmation } from "../components/Confirmation";
import { useSnackbar } from "../components/Snackbar";
import { useBlockMutation, useFriendshipMutation } from "../queries/friends";
import { playLightHaptic } from "../utils/haptics";

/** What the signed-in driver can do about `driver`, with the gate, questions and messages. */
export const useFriendshipActions = (driver) => {
	const runIfVerified = useVerificationGate();
	const requestConfirmation = useConfirmation();
	const offerPush = usePushOffer();
	const { showMessage, showError } = useSnackbar();
	const changeFriendship = useFriendshipMutation(driver.id);
	const blockDriver = useBlockMutation(driver.id);
	const name = driver.displayName;

	// mutateAsync, because a row that leaves its list would drop the callbacks of mutate.
	const runAction = (action, onSuccess) =>
		changeFriendship.mutateAsync(action).then(onSuccess, showError);
	const befriendDriver = (action) =>
		runIfVerified("add friends", () =>
			runAction(action, ({ relationship }) => {
				playLightHaptic();
				showMessage(
					relationship === "friend"
						? `You and ${name} are now friends`
						: `Request sent to ${name}`,
				);
				offerPush("Hear about friend requests, messages and meetups.");
			}),
		);

	return {
		isPending: changeFriendship.isPending || blockDriver.isPending,
		sendRequest: () => befriendDriver("request"),
		acceptRequest: () => befriendDriver("accept"),
		declineRequest: () => runAction("decline", () => showMessage("Request declined")),
		cancelRequest: () => runAction("end", () => showMessage("Request cancelled")),
		unblock: () => runAction("unblock", () => showMessage(`${name} is unblocked`)),
		confirmRemoval: async () => {
			const isConfirmed = await requestConfirmation({
				title: `Remove ${name}?`,
				message: "You won’t be able to message each other. They won’t be notified.",
				confirmLabel: "Remove friend",
			});
			if (isConfirmed) {
				await runAction("end", () => showMessage(`${name} was removed`));
			}
		},
		confirmBlock: async (onBlocked) => {
			const isConfirmed = await requestConfirmation({
				title: `Block ${name}?`,
				message:
					"You won’t see each other anywhere: feed, Nearby, meetups or chats. They won’t be notified.",
				confirmLabel: "Block driver",
			});
			if (isConfirmed) {
				await blockDriver.mutateAsync().then(() => {
					showMessage(`${name} is blocked`, "ban");
					onBlocked();
				}, showError);
			}
		},
	};
};
