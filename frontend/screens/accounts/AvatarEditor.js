import { useState } from "react";
import { StyleSheet } from "react-native";

import { Avatar } from "../../components/Avatar";
import { Button } from "../../components/Button";
import { MenuSheet } from "../../components/MenuSheet";
import { PhotoPermissionNotice } from "../../components/PhotoPermissionNotice";
import { useSnackbar } from "../../components/Snackbar";
import { Column } from "../../components/Stacks";
import { usePhotoPicker } from "../../hooks/usePhotoPicker";
import { useSetAvatarMutation } from "../../queries/accounts";

/** A photo is saved as soon as it is chosen, apart from the form around it. */
export const AvatarEditor = ({ account }) => {
	const [isMenuOpen, setIsMenuOpen] = useState(false);
	const { pickPhotos, deniedSources } = usePhotoPicker();
	const { showError, showMessage } = useSnackbar();
	const setAvatar = useSetAvatarMutation();

	const savePhoto = (photo) =>
		setAvatar.mutate(photo, {
			onSuccess: () => showMessage(photo ? "Photo saved" : "Photo removed"),
			onError: showError,
		});
	const choosePhoto = async (source) => {
		const [photo] = await pickPhotos(source);
		if (photo) {
			savePhoto(photo);
		}
	};

	return (
		<>
			<Column style={styles.editor}>
				<Avatar driver={account} size={96} />
				<Button
					isCompact
					variant="secondary"
					icon="camera"
					label={account.avatarUrl ? "Change photo" : "Add a photo"}
					isLoading={setAvatar.isPending}
					onPress={() => setIsMenuOpen(true)}
				/>
			</Column>
			<PhotoPermissionNotice deniedSources={deniedSources} />
			<MenuSheet
				title="Profile photo"
				isOpen={isMenuOpen}
				onClose={() => setIsMenuOpen(false)}
				items={[
					{ label: "Take a photo", icon: "camera", onPress: () => choosePhoto("camera") },
					{
						label: "Choose from photos",
						icon: "images",
						onPress: () => choosePhoto("library"),
					},
					account.avatarUrl && {
						label: "Remove photo",
						icon: "trash",
						tone: "error",
						onPress: () => savePhoto(null),
					},
				]}
			/>
		</>
	);
};

const styles = StyleSheet.create({
	editor: { alignItems: "center", paddingBottom: 4 },
});
