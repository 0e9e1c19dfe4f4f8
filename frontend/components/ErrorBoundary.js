import { hideAsync as hideSplashScreen } from "expo-splash-screen";
import { Component } from "react";
import { StyleSheet, View } from "react-native";

import { EmptyState } from "./EmptyState";
import { usePalette } from "../context/PaletteContext";

const CrashMessage = ({ onRetry }) => (
	<View style={[styles.screen, { backgroundColor: usePalette().screenBackground }]}>
		<EmptyState
			icon="construct"
			tone="error"
			title="We hit a pothole"
			message="Something broke, and we’ve been told. Anything waiting to send is safe."
			action={{ label: "Reload Haulpost", icon: "refresh", onPress: onRetry }}
		/>
	</View>
);

export class ErrorBoundary extends Component {
	state = { hasError: false };

	static getDerivedStateFromError() {
		return { hasError: true };
	}

	componentDidCatch(error) {
		hideSplashScreen();
		this.props.onError(error);
	}

	render() {
		return this.state.hasError ? (
			<CrashMessage onRetry={() => this.setState({ hasError: false })} />
		) : (
			this.props.children
		);
	}
}

const styles = StyleSheet.create({
	screen: { flex: 1, justifyContent: "center" },
});
