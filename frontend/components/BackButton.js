import { useNavigation } from "@react-navigation/native";

import { IconButton } from "./IconButton";

export const BackButton = ({ onPress }) => {
	const navigation = useNavigation();
	return (
		<IconButton
			icon="chevron-back"
			label="Back"
			onPress={onPress ?? (() => navigation.goBack())}
		/>
	);
};
