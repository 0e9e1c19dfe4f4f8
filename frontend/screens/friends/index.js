import { AddFriendScreen } from "./AddFriendScreen";
import { BlockedDriversScreen } from "./BlockedDriversScreen";
import { FriendRequestsScreen } from "./FriendRequestsScreen";
import { FriendsScreen } from "./FriendsScreen";
import { MyCodeScreen } from "./MyCodeScreen";
import { ScanCodeScreen } from "./ScanCodeScreen";
import { VerificationQueueScreen } from "./VerificationQueueScreen";
import { VerificationScreen } from "./VerificationScreen";

export const friendScreens = [
	{ name: "Friends", component: FriendsScreen, path: "friends", tab: { icon: "people" } },
	{ name: "FriendRequests", component: FriendRequestsScreen, path: "friend-requests" },
	{ name: "MyCode", component: MyCodeScreen, path: "my-code" },
	{ name: "ScanCode", component: ScanCodeScreen, path: "scan" },
	{ name: "AddFriend", component: AddFriendScreen, path: "add-friend/:driverId" },
	{ name: "BlockedDrivers", component: BlockedDriversScreen, path: "blocked-drivers" },
	{ name: "Verification", component: VerificationScreen, path: "verification" },
	{
		name: "VerificationQueue",
		component: VerificationQueueScreen,
		path: "moderation/verifications",
		isModeratorOnly: true,
	},
];
