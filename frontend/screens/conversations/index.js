import { ChatsScreen } from "./ChatsScreen";
import { ConversationScreen } from "./ConversationScreen";
import { GroupDetailsScreen } from "./GroupDetailsScreen";
import { NewChatScreen } from "./NewChatScreen";
import { NewGroupScreen } from "./NewGroupScreen";
import { SharedPositionScreen } from "./SharedPositionScreen";

export const conversationScreens = [
	{ name: "Chats", component: ChatsScreen, path: "chats" },
	{ name: "Conversation", component: ConversationScreen, path: "chats/:conversationId" },
	{ name: "NewChat", component: NewChatScreen },
	{ name: "NewGroup", component: NewGroupScreen },
	{ name: "GroupDetails", component: GroupDetailsScreen },
	{ name: "SharedPosition", component: SharedPositionScreen },
];
