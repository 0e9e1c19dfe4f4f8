import { StyleSheet } from "react-native";

import { IconButton } from "../IconButton";
import { TextField } from "./TextField";

export const SearchField = ({ value, onChange, placeholder, ...props }) => (
	<TextField
		icon="search"
		value={value}
		onChange={onChange}
		placeholder={placeholder}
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
