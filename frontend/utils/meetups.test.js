import { format } from "date-fns/format";

import { formatOwnTime, formatVenueTime } from "./meetups";

test("shows the venue's clock and zone", () => {
	const meetup = { startsAt: "2027-01-12T18:30:00-07:00", timeZoneAbbreviation: "MST" };

	expect(formatVenueTime(meetup)).toBe("6:30 PM MST");
});

test("omits the driver's time when the phone is in the venue's zone", () => {
	const startsAt = format(new Date(2027, 0, 12, 18, 30), "yyyy-MM-dd'T'HH:mm:ssxxx");

	expect(formatOwnTime({ startsAt })).toBeNull();
});

test("adds the driver's time when the zones differ", () => {
	const startsAt = "2027-01-12T12:00:00-00:10";

	expect(formatOwnTime({ startsAt })).toContain(
		`${format(new Date(startsAt), "h:mm a")} your time`,
	);
});
