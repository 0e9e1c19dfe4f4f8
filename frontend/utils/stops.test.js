import { findInsertionProblem, insertStop } from "./stops";

const [chicago, stLouis, tulsa, dallas] = [
	[41.9, -87.6],
	[38.6, -90.2],
	[36.2, -96],
	[32.8, -96.8],
].map(([lat, lng]) => ({ lat, lng }));

test.each([
	[[chicago, tulsa, dallas], stLouis, [chicago, stLouis, tulsa, dallas]],
	[[chicago, stLouis, dallas], tulsa, [chicago, stLouis, tulsa, dallas]],
	[[chicago, null], tulsa, [chicago, tulsa]],
	[[null, dallas], tulsa, [null, tulsa, dallas]],
])("a stop goes where it adds the least distance (%#)", (stops, stop, expected) => {
	expect(insertStop(stops, stop)).toEqual(expected);
});

test("a sixth stop is refused", () => {
	expect(findInsertionProblem(Array(7).fill(chicago), tulsa)).toMatch("room for 5 stops");
});
