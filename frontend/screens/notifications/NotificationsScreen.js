import { useLinkTo } from "@react-navigation/native";
import { useEffect } from "react";

import { AppText } from "../../components/AppText";
import { ListRow } from "../../components/ListRow";
import { PagedPanelList } from "../../components/PagedPanelList";
import { Screen } from "../../components/Screen";
import { Row } from "../../components/Stacks";
import { Tag } from "../../components/Tag";
import {
	useMarkNotificationsReadMutation,
	useNotificationsQuery,
} from "../../queries/notifications";
import { capitalizeText, formatAge } from "../../utils/format";

const GROUP_STYLES = {
	comments: { icon: "chatbubble", tone: "info" },
	badges: { icon: "ribbon", tone: "warning" },
	friends: { icon: "people", tone: "success" },
	meetups: { icon: "calendar", tone: "info" },
	messages: { icon: "chatbubbles", tone: "info" },
	account: { icon: "shield-checkmark", tone: "success" },
};
const NO_NOTIFICATIONS = {
	icon: "notifications",
	title: "You’re all caught up",
	message: "Comments, badges, friend requests and meetups show up here.",
};

const NotificationRow = ({ notification }) => {
	const linkTo = useLinkTo();
	return (
		<ListRow
			{...GROUP_STYLES[notification.group]}
			title={notification.title}
			isTitleUnclipped
			trailing={null}
			onPress={() => linkTo(notification.path)}
		>
			<AppText numberOfLines={2}>{notification.body}</AppText>
			<Row gap={8}>
				<AppText variant="secondary">
					{capitalizeText(formatAge(notification.createdAt))}
				</AppText>
				{!notification.isRead && <Tag label="New" tone="info" />}
			</Row>
		</ListRow>
	);
};

export const NotificationsScreen = () => {
	const notificationsQuery = useNotificationsQuery();
	const { mutate: markRead } = useMarkNotificationsReadMutation();
	const newestUnreadTime = notificationsQuery.data?.find(
		({ isRead }) => !isRead,
	)?.createdAt;

	useEffect(() => {
		if (newestUnreadTime) {
			markRead(newestUnreadTime);
		}
	}, [newestUnreadTime, markRead]);

	return (
		<Screen title="Notifications" isScrollable={false}>
			<PagedPanelList
				query={notificationsQuery}
				renderRow={(notification) => <NotificationRow notification={notification} />}
				empty={NO_NOTIFICATIONS}
			/>
		</Screen>
	);
};
