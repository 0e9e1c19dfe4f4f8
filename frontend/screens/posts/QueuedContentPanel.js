import { LocalPhotoGrid } from "./PhotoGrid";
import { PostTags } from "./PostTags";
import { AppText } from "../../components/AppText";
import { Avatar } from "../../components/Avatar";
import { Panel } from "../../components/Panel";
import { QueuedWriteFailure, QueuedWriteTag } from "../../components/QueuedWriteStatus";
import { Column, Row } from "../../components/Stacks";
import { useAccount } from "../../queries/accounts";
import { capitalizeText, formatAge } from "../../utils/format";

/** A post or comment that the API does not have yet. */
export const QueuedContentPanel = ({ item, avatarSize }) => (
	<Panel>
		<Row>
			<Avatar driver={useAccount()} size={avatarSize} />
			<Column gap={0} isFlexible>
				<AppText variant="itemTitle">You</AppText>
				<AppText variant="secondary">{capitalizeText(formatAge(item.createdAt))}</AppText>
			</Column>
			<QueuedWriteTag item={item} />
		</Row>
		<AppText selectable>{item.payload.text}</AppText>
		{item.photos.length > 0 && <LocalPhotoGrid photos={item.photos} />}
		<PostTags topic={item.payload.topic} town={item.payload.town} />
		<QueuedWriteFailure item={item} />
	</Panel>
);
