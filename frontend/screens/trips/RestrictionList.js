import { View } from "react-native";

import { RESTRICTION_STYLES } from "./restrictions";
import { ListRow } from "../../components/ListRow";

export const RestrictionList = ({ restrictions, onPress }) => (
	<View>
		{restrictions.map((restriction) => (
			<ListRow
				key={restriction.note}
				icon={RESTRICTION_STYLES[restriction.kind].icon}
				tone={RESTRICTION_STYLES[restriction.kind].tone}
				title={restriction.title}
				isTitleUnclipped
				subtitle={restriction.roadName ?? "Unnamed road"}
				onPress={onPress && (() => onPress(restriction))}
			/>
		))}
	</View>
);
