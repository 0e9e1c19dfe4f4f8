import { MeetupFormScreen } from "./MeetupFormScreen";
import { MeetupScreen } from "./MeetupScreen";
import { MeetupsScreen } from "./MeetupsScreen";

export const meetupScreens = [
	{ name: "Meetups", component: MeetupsScreen, path: "meetups" },
	{ name: "Meetup", component: MeetupScreen, path: "meetups/:meetupId" },
	{ name: "MeetupForm", component: MeetupFormScreen },
];
