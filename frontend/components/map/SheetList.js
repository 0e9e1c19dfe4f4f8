import { useBottomSheetScrollableCreator } from "@gorhom/bottom-sheet";

import { PagedList } from "../PagedList";

/** A PagedList as the content of a MapScreen's sheet. */
export const SheetList = (props) => (
	<PagedList
		renderScrollComponent={useBottomSheetScrollableCreator()}
		onRefresh={null}
		{...props}
	/>
);
