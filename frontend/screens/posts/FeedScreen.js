import { useScrollToTop } from "@react-navigation/native";
import { useEffect, useRef, useState } from "react";
import { StyleSheet, View } from "react-native";

import { renderPost } from "./PostPanel";
import { QueuedContentPanel } from "./QueuedContentPanel";
import { StandingPanel } from "./StandingPanel";
import { TopicChips } from "./TopicChips";
import { Button } from "../../components/Button";
import { Chip, ChipBar } from "../../components/Chip";
import { SearchField } from "../../components/fields/SearchField";
import { IconButton } from "../../components/IconButton";
import { Notice } from "../../components/Notice";
import { PagedList } from "../../components/PagedList";
import { SegmentedControl } from "../../components/SegmentedControl";
import { TabScreen } from "../../components/TabScreen";
import { usePalette } from "../../context/PaletteContext";
import { useDebouncedValue } from "../../hooks/useDebouncedValue";
import { useUnreadNotificationCount } from "../../queries/notifications";
import { postWrite, usePostsQuery } from "../../queries/posts";
import { useQueuedWrites } from "../../queries/writeQueue";
import { BUTTON_HEIGHT, GUTTER, RADII } from "../../theme/metrics";
import { formatCount } from "../../utils/format";
import { listOptions } from "../../utils/options";

const FILTER_OPTIONS = listOptions({ all: "All", friends: "Friends" });

const getEmptyState = ({ filter, topic, q }, { navigation, clearFilters }) => {
	if (topic || q) {
		const action = { label: "Show all posts", onPress: clearFilters };
		return {
			icon: "search",
			title: "No posts match",
			message: "Try other words or another topic.",
			action,
		};
	}
	if (filter === "friends") {
		const action = {
			label: "Find friends",
			icon: "person-add",
			onPress: () => navigation.navigate("Friends"),
		};
		return {
			icon: "people",
			title: "Nothing from friends yet",
			message: "Their posts show up here.",
			action,
		};
	}
	const action = {
		label: "Write a post",
		icon: "create",
		onPress: () => navigation.navigate("Compose"),
	};
	return {
		icon: "chatbubbles",
		title: "The channel is quiet",
		message: "Tell other drivers what you’re seeing.",
		action,
	};
};

export const FeedScreen = ({ navigation }) => {
	const palette = usePalette();
	const listRef = useRef(null);
	const [filter, setFilter] = useState("all");
	const [topic, setTopic] = useState(undefined);
	// null while the search field is closed.
	const [searchText, setSearchText] = useState(null);
	const filters = {
		filter,
		topic,
		q: useDebouncedValue(searchText?.trim() || undefined, 300),
	};
	const postsQuery = usePostsQuery(filters);
	const unreadCount = useUnreadNotificationCount();
	const queuedPosts = useQueuedWrites(postWrite);
	const otherFailures = useQueuedWrites().filter(
		(item) => item.status === "failed" && !queuedPosts.includes(item),
	);
	const newestQueuedId = queuedPosts.at(-1)?.id;

	useScrollToTop(listRef);
	useEffect(() => {
		if (newestQueuedId) {
			listRef.current.scrollToOffset({ offset: 0 });
		}
	}, [newestQueuedId]);

	const clearFilters = () => {
		setTopic(undefined);
		setSearchText(null);
	};
	const openCompose = () => {
		clearFilters();
		navigation.navigate("Compose");
	};

	const header = (
		<>
			<ChipBar>
				<Chip
					label="Search"
					icon="search"
					isSelected={searchText !== null}
					onPress={() => setSearchText(searchText === null ? "" : null)}
				/>
				<TopicChips topic={topic} onChange={setTopic} />
			</ChipBar>
			{searchText === null ? (
				<StandingPanel />
			) : (
				<SearchField
					autoFocus
					placeholder="Search posts"
					value={searchText}
					onChange={setSearchText}
				/>
			)}
			{otherFailures.length > 0 && (
				<Notice
					tone="error"
					message={`${formatCount(otherFailures.length, "item")} couldn’t be sent.`}
					action={{ label: "Review", onPress: () => navigation.navigate("WriteQueue") }}
				/>
			)}
			{[...queuedPosts].reverse().map((item) => (
				<QueuedContentPanel key={item.id} item={item} />
			))}
		</>
	);
	const notificationsButton = (
		<IconButton
			icon="notifications-outline"
			label="Notifications"
			badgeCount={unreadCount}
			onPress={() => navigation.navigate("Notifications")}
		/>
	);

	return (
		<TabScreen title="Feed" headerActions={notificationsButton} isScrollable={false}>
			<View style={styles.filter}>
				<SegmentedControl options={FILTER_OPTIONS} value={filter} onChange={setFilter} />
			</View>
			<PagedList
				ref={listRef}
				query={postsQuery}
				header={header}
				renderItem={renderPost}
				getItemType={(post) => post.photos.length}
				empty={getEmptyState(filters, { navigation, clearFilters })}
				bottomClearance={BUTTON_HEIGHT}
			/>
			<Button
				label="Post"
				accessibilityLabel="New post"
				icon="create-outline"
				onPress={openCompose}
				style={[styles.floatingButton, { boxShadow: palette.raisedShadow }]}
			/>
		</TabScreen>
	);
};

const styles = StyleSheet.create({
	filter: { paddingHorizontal: GUTTER, paddingBottom: 8 },
	floatingButton: {
		position: "absolute",
		right: GUTTER,
		bottom: GUTTER,
		paddingHorizontal: 20,
		borderRadius: RADII.panel,
	},
});
