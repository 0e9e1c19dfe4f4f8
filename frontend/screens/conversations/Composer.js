import { useEffect, useEffectEvent, useState } from "react";
import { StyleSheet, TextInput } from "react-native";

import { AttachmentButton } from "./AttachmentButton";
import { useTypingAnnouncer } from "./useTyping";
import { AppText } from "../../components/AppText";
import { IconButton } from "../../components/IconButton";
import { PhotoPermissionNotice } from "../../components/PhotoPermissionNotice";
import { Row } from "../../components/Stacks";
import { usePalette } from "../../context/PaletteContext";
import { useDebouncedValue } from "../../hooks/useDebouncedValue";
import { usePhotoPicker } from "../../hooks/usePhotoPicker";
import { usePreference } from "../../hooks/usePreference";
import { usePushOffer } from "../../hooks/usePushOffer";
import { messageWrite } from "../../queries/messages";
import { useEnqueueWrite } from "../../queries/writeQueue";
import { RADII } from "../../theme/metrics";
import { FONTS, MAX_FONT_SCALE } from "../../theme/typography";
import { getConversationName } from "../../utils/conversations";
import { formatCount } from "../../utils/format";
import { playLightHaptic } from "../../utils/haptics";
import { countCharacters, getConstraints } from "../../utils/validation";

const MAX_LENGTH = getConstraints("MessageRequest", "body").maxLength;
const DRAFT_SAVE_DELAY_MS = 500;

/** Like useState. The text outlives the screen and the app's process. */
const useDraft = (conversationId) => {
	const [storedText, saveText] = usePreference(`messageDraft:${conversationId}`, "");
	const [text, setText] = useState(storedText);
	const settledText = useDebouncedValue(text, DRAFT_SAVE_DELAY_MS);
	const saveDraft = useEffectEvent(
		() => text !== storedText && saveText(text || undefined),
	);
	useEffect(() => void saveDraft(), [settledText]);
	useEffect(() => () => void saveDraft(), []);
	return [text, setText];
};

export const Composer = ({ conversation }) => {
	const palette = usePalette();
	const [text, setText] = useDraft(conversation.id);
	const announceTyping = useTypingAnnouncer(conversation.id);
	const enqueueMessage = useEnqueueWrite(messageWrite);
	const photoPicker = usePhotoPicker();
	const offerPush = usePushOffer();
	const body = text.trim();
	const excessLength = countCharacters(body) - MAX_LENGTH;
	const inputColors = {
		color: palette.foreground,
		backgroundColor: palette.fieldBackground,
		borderColor: palette.outline,
	};

	const sendMessage = (message, photos) => {
		enqueueMessage({ conversationId: conversation.id, message }, photos);
		playLightHaptic();
	};
	const sendText = () => {
		sendMessage({ type: "text", body });
		setText("");
		offerPush("Hear when a friend writes back.");
	};
	const handleChange = (nextText) => {
		setText(nextText);
		announceTyping();
	};

	return (
		<>
			<PhotoPermissionNotice deniedSources={photoPicker.deniedSources} />
			{excessLength > 0 && (
				<AppText role="alert" variant="secondary" tone="error">
					Too long by {formatCount(excessLength, "character")}.
				</AppText>
			)}
			<Row style={styles.row}>
				<AttachmentButton
					recipientName={getConversationName(conversation)}
					photoPicker={photoPicker}
					onSend={sendMessage}
				/>
				<TextInput
					multiline
					numberOfLines={text ? undefined : 1}
					aria-label="Message"
					placeholder="Message"
					placeholderTextColor={palette.secondaryForeground}
					keyboardAppearance={palette.isDark ? "dark" : "light"}
					maxFontSizeMultiplier={MAX_FONT_SCALE}
					value={text}
					onChangeText={handleChange}
					style={[styles.input, inputColors]}
				/>
				<IconButton
					variant="primary"
					icon="arrow-up"
					label="Send"
					disabled={body === "" || excessLength > 0}
					onPress={sendText}
					style={styles.send}
				/>
			</Row>
		</>
	);
};

const styles = StyleSheet.create({
	row: { alignItems: "flex-end" },
	input: {
		flex: 1,
		minWidth: 0,
		minHeight: 44,
		maxHeight: 130,
		paddingHorizontal: 16,
		paddingVertical: 10,
		borderWidth: 1,
		borderRadius: 22,
		fontFamily: FONTS.regular,
		fontSize: 17,
		outlineStyle: "solid",
		outlineWidth: 0,
	},
	send: { borderRadius: RADII.pill },
});
