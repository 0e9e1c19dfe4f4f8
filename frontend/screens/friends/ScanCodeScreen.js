import { useIsFocused } from "@react-navigation/native";
import { useQuery } from "@tanstack/react-query";
import { useEffect, useRef, useState } from "react";
import { StyleSheet, View } from "react-native";

import { Button } from "../../components/Button";
import { EmptyState } from "../../components/EmptyState";
import { IconButton } from "../../components/IconButton";
import { Notice } from "../../components/Notice";
import { Screen } from "../../components/Screen";
import { useAdapters } from "../../context/AdaptersContext";
import { usePalette } from "../../context/PaletteContext";
import { queryKeys } from "../../queries/queryKeys";
import { GUTTER, RADII } from "../../theme/metrics";
import { parseFriendLink } from "../../utils/friendCodes";
import { playLightHaptic } from "../../utils/haptics";

const FOREIGN_CODE_NOTICE_MS = 4_000;

/** Asks once. Later checks, on each foreground, notice a permission given in the settings. */
const useCameraPermission = () => {
	const { camera } = useAdapters();
	const hasAsked = useRef(false);
	return useQuery({
		queryKey: queryKeys.account.part("cameraPermission"),
		queryFn: () => {
			const shouldAsk = !hasAsked.current;
			hasAsked.current = true;
			return camera.getPermissionStatus({ shouldAsk });
		},
		networkMode: "always",
		staleTime: 0,
		gcTime: 0,
	}).data;
};

const Viewfinder = ({ isTorchOn, onDriverFound }) => {
	const { CodeScanner } = useAdapters().camera;
	const palette = usePalette();
	const isFocused = useIsFocused();
	const [foreignText, setForeignText] = useState(null);
	const hasFoundDriver = useRef(false);

	useEffect(() => {
		const timer = setTimeout(() => setForeignText(null), FOREIGN_CODE_NOTICE_MS);
		return () => clearTimeout(timer);
	}, [foreignText]);

	const handleScan = (text) => {
		const driverId = parseFriendLink(text);
		if (!driverId) {
			setForeignText(text);
		} else if (!hasFoundDriver.current) {
			hasFoundDriver.current = true;
			playLightHaptic();
			onDriverFound(driverId);
		}
	};

	return (
		<View style={[styles.viewfinder, { backgroundColor: palette.photoBackground }]}>
			{isFocused && <CodeScanner isTorchOn={isTorchOn} onScan={handleScan} />}
			<View style={[styles.target, { borderColor: palette.onFill }]} />
			<View style={styles.hint}>
				{foreignText === null ? (
					<Notice icon="qr-code" message="Point at the code in a driver’s My QR." />
				) : (
					<Notice
						tone="error"
						message="That isn’t a Haulpost driver’s code, or it’s damaged."
					/>
				)}
			</View>
		</View>
	);
};

export const ScanCodeScreen = ({ navigation }) => {
	const { systemSettings } = useAdapters();
	const permission = useCameraPermission();
	const [isTorchOn, setIsTorchOn] = useState(false);
	const isGranted = permission === "granted";
	const torchButton = (
		<IconButton
			icon={isTorchOn ? "flashlight" : "flashlight-outline"}
			label={isTorchOn ? "Turn the light off" : "Turn the light on"}
			onPress={() => setIsTorchOn(!isTorchOn)}
		/>
	);

	return (
		<Screen
			title="Scan QR"
			isScrollable={!isGranted}
			headerActions={isGranted && torchButton}
			footer={
				<Button
					label="Show My QR"
					icon="qr-code"
					variant={isGranted ? "secondary" : "primary"}
					onPress={() => navigation.replace("MyCode")}
				/>
			}
		>
			{isGranted && (
				<Viewfinder
					isTorchOn={isTorchOn}
					onDriverFound={(driverId) => navigation.replace("AddFriend", { driverId })}
				/>
			)}
			{permission && !isGranted && (
				<EmptyState
					icon="camera"
					tone="warning"
					title="The camera is off for Haulpost"
					message="Show your own code and let the other driver scan it, or allow the camera in settings."
					action={{
						label: "Open settings",
						variant: "secondary",
						onPress: systemSettings.open,
					}}
				/>
			)}
		</Screen>
	);
};

const styles = StyleSheet.create({
	viewfinder: {
		flex: 1,
		marginHorizontal: GUTTER,
		marginBottom: GUTTER,
		borderRadius: RADII.sheet,
		alignItems: "center",
		justifyContent: "center",
		overflow: "hidden",
	},
	target: { width: "64%", aspectRatio: 1, borderWidth: 4, borderRadius: RADII.sheet },
	hint: { position: "absolute", left: GUTTER, right: GUTTER, bottom: GUTTER },
});
