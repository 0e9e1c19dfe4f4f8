import { Modal, StyleSheet } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";

/** Covers the screen. Sheets and snackbars cannot be shown above it. */
export const FullScreenModal = ({ isOpen, onClose, children }) => (
	<Modal
		visible={isOpen}
		animationType="fade"
		statusBarTranslucent
		navigationBarTranslucent
		onRequestClose={onClose}
	>
		<GestureHandlerRootView style={styles.root}>{children}</GestureHandlerRootView>
	</Modal>
);

const styles = StyleSheet.create({
	root: { flex: 1 },
});
