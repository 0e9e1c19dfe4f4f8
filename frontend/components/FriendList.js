import { useState } from "react";

import { SearchField } from "./fields/SearchField";
import { PagedPanelList } from "./PagedPanelList";
import { useDebouncedValue } from "../hooks/useDebouncedValue";
import { useFriendCount, useFriendsQuery } from "../queries/friends";

const MIN_SEARCHABLE_COUNT = 9;
const NO_MATCH = {
	icon: "search",
	tone: "neutral",
	title: "No friend by that name",
	message: "Check the spelling, or try the first few letters.",
};
const NO_FRIENDS = {
	icon: "people",
	title: "No friends yet",
	message: "Scan a driver’s QR code, or add one from Nearby or a post.",
};

/** Returns the friends' query, its empty state, and a search field for a list that needs one. */
export const useFriendSearch = (fieldProps) => {
	const [text, setText] = useState("");
	const searchText = useDebouncedValue(text.trim());
	const isSearchable = useFriendCount() >= MIN_SEARCHABLE_COUNT || text !== "";
	return {
		query: useFriendsQuery(searchText),
		empty: searchText ? NO_MATCH : NO_FRIENDS,
		searchField: isSearchable && (
			<SearchField
				placeholder="Search friends"
				value={text}
				onChange={setText}
				{...fieldProps}
			/>
		),
	};
};

/** The driver's friends, searchable, below `header`. Other props go to PagedPanelList. */
export const FriendList = ({ header, ...props }) => {
	const { query, empty, searchField } = useFriendSearch();
	return (
		<PagedPanelList
			query={query}
			empty={empty}
			header={
				<>
					{header}
					{searchField}
				</>
			}
			{...props}
		/>
	);
};
