import { FlashList } from "@shopify/flash-list";
import { createContext, useContext, useLayoutEffect, useRef } from "react";
import { View } from "react-native";

const ItemCountRefContext = createContext(null);

/** FlashList 2 throws on a layout event that arrives after its index has left the data. */
const Cell = ({ index, onLayout, ...props }) => {
	const itemCountRef = useContext(ItemCountRefContext);
	return (
		<View
			onLayout={(event) => index < itemCountRef.current && onLayout(event)}
			{...props}
		/>
	);
};

/** A FlashList whose `data` can shrink while rows are being measured. */
export const RecyclingList = ({ data, ...props }) => {
	const itemCountRef = useRef(data.length);
	useLayoutEffect(() => {
		itemCountRef.current = data.length;
	}, [data.length]);
	return (
		<ItemCountRefContext.Provider value={itemCountRef}>
			<FlashList data={data} CellRendererComponent={Cell} {...props} />
		</ItemCountRefContext.Provider>
	);
};
