import { TOPICS } from "./topics";
import { Row } from "../../components/Stacks";
import { Tag } from "../../components/Tag";

export const PostTags = ({ topic, town }) =>
	Boolean(topic || town) && (
		<Row gap={6} isWrapping>
			{topic && <Tag {...TOPICS[topic]} />}
			{town && <Tag label={`Near ${town}`} icon="location" />}
		</Row>
	);
