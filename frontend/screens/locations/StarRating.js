import { StyleSheet } from "react-native";

import { FieldFrame } from "../../components/fields/FieldFrame";
import { Icon } from "../../components/Icon";
import { Row } from "../../components/Stacks";
import { Touchable } from "../../components/Touchable";
import { usePalette } from "../../context/PaletteContext";
import { formatCount } from "../../utils/format";

const RATINGS = [1, 2, 3, 4, 5];
const RATING_WORDS = [
	"Tap a star",
	"Avoid it",
	"Not great",
	"It’ll do",
	"Good",
	"Worth the stop",
];

const Star = ({ isFilled, size }) => (
	<Icon name={isFilled ? "star" : "star-outline"} size={size} color={usePalette().star} />
);

export const StarRating = ({ rating }) => (
	<Row accessible role="img" aria-label={formatCount(rating, "star")} gap={1}>
		{RATINGS.map((value) => (
			<Star key={value} isFilled={value <= rating} size={15} />
		))}
	</Row>
);

export const StarRatingField = ({ label, value, error, onChange }) => (
	<FieldFrame label={label} error={error} hint={RATING_WORDS[value ?? 0]}>
		<Row role="radiogroup" aria-label={label} gap={0}>
			{RATINGS.map((rating) => (
				<Touchable
					key={rating}
					role="radio"
					label={formatCount(rating, "star")}
					aria-checked={rating === value}
					onPress={() => onChange(rating)}
					style={styles.star}
				>
					<Star isFilled={rating <= value} size={40} />
				</Touchable>
			))}
		</Row>
	</FieldFrame>
);

const styles = StyleSheet.create({
	star: { flex: 1, minHeight: 56, alignItems: "center", justifyContent: "center" },
});
