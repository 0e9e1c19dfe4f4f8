import { StyleSheet, View, useWindowDimensions } from "react-native";
import QRCode from "react-native-qrcode-svg";

import { DriverCard } from "./DriverCard";
import { AppText } from "../../components/AppText";
import { Button } from "../../components/Button";
import { Screen } from "../../components/Screen";
import { Row } from "../../components/Stacks";
import { VerificationNotice } from "../../components/VerificationNotice";
import { usePalette } from "../../context/PaletteContext";
import { useShareText } from "../../hooks/useShareText";
import { useAccount } from "../../queries/accounts";
import { RADII } from "../../theme/metrics";
import { createFriendLink } from "../../utils/friendCodes";

const MAX_CODE_SIZE = 240;

export const MyCodeScreen = ({ navigation }) => {
	const palette = usePalette();
	const account = useAccount();
	const shareText = useShareText();
	const codeSize = Math.min(MAX_CODE_SIZE, useWindowDimensions().width * 0.6);
	const link = createFriendLink(account.id);
	const shareLink = () => shareText(`Add me on Haulpost: ${link}`);

	return (
		<Screen
			title="My QR"
			footer={
				<Row>
					<Button
						isFlexible
						variant="secondary"
						label="Share link"
						icon="share-outline"
						onPress={shareLink}
					/>
					<Button
						isFlexible
						label="Scan QR"
						icon="scan"
						onPress={() => navigation.replace("ScanCode")}
					/>
				</Row>
			}
		>
			<VerificationNotice />
			<DriverCard driver={account}>
				{/* Black on white in both themes, which every scanner reads. */}
				<View
					accessible
					role="img"
					aria-label="Your QR code"
					style={[styles.code, { backgroundColor: palette.onFill }]}
				>
					<QRCode
						value={link}
						size={codeSize}
						color={palette.fills.black}
						backgroundColor={palette.onFill}
					/>
				</View>
				<AppText tone="neutral" isCentered>
					Have a driver scan this to send you a friend request.
				</AppText>
			</DriverCard>
		</Screen>
	);
};

const styles = StyleSheet.create({
	code: { alignSelf: "center", padding: 24, borderRadius: RADII.panel },
});
