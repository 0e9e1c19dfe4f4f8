import { useNavigation } from "@react-navigation/native";

import { StarRating } from "./StarRating";
import { AppText } from "../../components/AppText";
import { Avatar } from "../../components/Avatar";
import { DriverName } from "../../components/DriverName";
import { IconButton } from "../../components/IconButton";
import { Notice } from "../../components/Notice";
import { Panel } from "../../components/Panel";
import { Column, Row } from "../../components/Stacks";
import { Touchable } from "../../components/Touchable";
import { formatAge } from "../../utils/format";

/** `action` is IconButton's props, and `children` stand under the text. */
export const ReviewPanel = ({ review, action, children }) => {
	const navigation = useNavigation();
	const { author } = review;
	return (
		<Panel>
			<Row>
				<Touchable
					label={`${author.displayName}’s profile`}
					hitSlop={4}
					onPress={() => navigation.navigate("Driver", { driverId: author.id })}
				>
					<Avatar driver={author} size={40} />
				</Touchable>
				<Column gap={2} isFlexible>
					<DriverName driver={author} />
					<Row gap={8} isWrapping>
						<StarRating rating={review.rating} />
						<AppText variant="secondary">{formatAge(review.createdAt)}</AppText>
					</Row>
				</Column>
				{action && <IconButton variant="plain" tone="neutral" {...action} />}
			</Row>
			{review.text !== "" && <AppText>{review.text}</AppText>}
			{review.hidden && (
				<Notice
					tone="warning"
					message="A moderator removed this review. Only you see it."
				/>
			)}
			{children}
		</Panel>
	);
};
