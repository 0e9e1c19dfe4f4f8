import { WeatherScreen } from "./WeatherScreen";

export const weatherScreens = [
	{ name: "Weather", component: WeatherScreen, path: "weather" },
];
