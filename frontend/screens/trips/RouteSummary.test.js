import { render, screen } from "@testing-library/react-native";

import { RouteSummary } from "./RouteSummary";
import { TRUCK } from "../../test/renderApp";

test.each([
	[0, "Canal Street · no room to spare"],
	[8, "Canal Street · 8 in over your truck"],
])("a clearance %d in above the truck reads %j", async (marginIn, expected) => {
	const route = {
		truck: TRUCK,
		stops: [],
		avoidedRestrictions: [],
		localAccessRestrictions: [],
		tightestClearance: { limit: TRUCK.heightIn + marginIn, roadName: "Canal Street" },
	};

	render(<RouteSummary route={route} />);

	expect(await screen.findByText(expected)).toBeVisible();
});
