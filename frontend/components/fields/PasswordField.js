import { useState } from "react";
import { StyleSheet } from "react-native";

import { IconButton } from "../IconButton";
import { TextField } from "./TextField";

export const PasswordField = ({ isNew, ...props }) => {
	const [isVisible, setIsVisible] = useState(false);
	return (
		<TextField
			icon="lock-closed-outline"
			secureTextEntry={!isVisible}
			autoCapitalize="none"
			autoCorrect={false}
			autoComplete={isNew ? "new-password" : "current-password"}
			trailing={
				<IconButton
					variant="plain"
					tone="neutral"
					icon={isVisible ? "eye-off-outline" : "eye-outline"}
					label={isVisible ? "Hide what you typed" : "Show what you typed"}
					onPress={() => setIsVisible(!isVisible)}
					style={styles.toggle}
				/>
			}
			{...props}
		/>
	);
};

const styles = StyleSheet.create({
	toggle: { marginRight: -10 },
});
