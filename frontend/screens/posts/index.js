import { ComposeScreen } from "./ComposeScreen";
import { DriverScreen } from "./DriverScreen";
import { FeedScreen } from "./FeedScreen";
import { PostScreen } from "./PostScreen";
import { WriteQueueScreen } from "./WriteQueueScreen";

export const postScreens = [
	{ name: "Feed", component: FeedScreen, path: "feed", tab: { icon: "home" } },
	{
		name: "Compose",
		component: ComposeScreen,
		path: "compose",
		options: { animation: "slide_from_bottom" },
	},
	{ name: "Post", component: PostScreen, path: "posts/:postId" },
	{ name: "Driver", component: DriverScreen, path: "drivers/:driverId" },
	{ name: "WriteQueue", component: WriteQueueScreen, path: "unsent" },
];
