// Each domain lists its screens as { name, component, path?, options?, tab?, isModeratorOnly? }.
// `path` is the screen's deep link, and `tab` ({ icon }) puts it in the tab bar, in this order.
import { accountScreens } from "../screens/accounts";
import { conversationScreens } from "../screens/conversations";
import { friendScreens } from "../screens/friends";
import { jobScreens } from "../screens/jobs";
import { legalScreens } from "../screens/legal";
import { locationScreens } from "../screens/locations";
import { meetupScreens } from "../screens/meetups";
import { moderationScreens } from "../screens/moderation";
import { nearbyScreens } from "../screens/nearby";
import { newsScreens } from "../screens/news";
import { notificationScreens } from "../screens/notifications";
import { pointScreens } from "../screens/points";
import { postScreens } from "../screens/posts";
import { serviceScreens } from "../screens/services";
import { tripScreens } from "../screens/trips";
import { truckScreens } from "../screens/trucks";
import { weatherScreens } from "../screens/weather";

const SCREENS = [
	...postScreens,
	...friendScreens,
	...tripScreens,
	...serviceScreens,
	...newsScreens,
	...pointScreens,
	...notificationScreens,
	...nearbyScreens,
	...meetupScreens,
	...conversationScreens,
	...locationScreens,
	...truckScreens,
	...weatherScreens,
	...jobScreens,
	...legalScreens,
	...accountScreens,
	...moderationScreens,
];

export const TAB_SCREENS = SCREENS.filter((screen) => screen.tab);
export const STACK_SCREENS = SCREENS.filter((screen) => !screen.tab);
