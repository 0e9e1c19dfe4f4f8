import { StyleSheet } from "react-native";

import { useIsNarrow } from "../../hooks/useIsNarrow";
import { IconButton } from "../IconButton";
import { TextField } from "./TextField";

/** `shortPlaceholder` is shown on a narrow screen. */
export const SearchField = ({
	value,
	onChange,
	placeholder,
	shortPlaceholder = placeholder,
	...props
}) => (
	<TextField
		icon="search"
		value={value}
		onChange={onChange}
		placeholder={useIsNarrow() ? shortPlaceholder : placeholder}
		accessibilityLabel={placeholder}
		autoCorrect={false}
		enterKeyHint="search"
		maxLength={100}
		trailing={
			value !== "" && (
				<IconButton
					variant="plain"
					tone="neutral"
					icon="close-circle"
					label="Clear search"
					onPress={() => onChange("")}
					style={styles.clear}
				/>
			)
		}
		{...props}
	/>
);

const styles = StyleSheet.create({
	clear: { marginRight: -10 },
});
