import { createFriendLink, parseFriendLink } from "./friendCodes";

const DRIVER_ID = "3ff3e9fc-3dbf-42dd-a9f6-fe22a7f2be84";

test("reads the driver from a code that the app made", () => {
	expect(parseFriendLink(createFriendLink(DRIVER_ID))).toBe(DRIVER_ID);
});

test.each([
	"",
	DRIVER_ID,
	`https://example.com/ab/${DRIVER_ID}`,
	createFriendLink(DRIVER_ID).slice(0, -1),
	`${createFriendLink(DRIVER_ID)}/accept`,
])("finds no driver in %j", (text) => {
	expect(parseFriendLink(text)).toBeNull();
});
