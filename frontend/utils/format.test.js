import { formatPhone } from "./format";

test.each([
	["+1 217-555-0142", "(217) 555-0142"],
	["2175550142", "(217) 555-0142"],
	["+1 217-555-0142 ext. 4", "+1 217-555-0142 ext. 4"],
	["+52 55 5555 0142", "+52 55 5555 0142"],
])("the phone number %j is shown as %j", (phone, expected) => {
	expect(formatPhone(phone)).toBe(expected);
});
