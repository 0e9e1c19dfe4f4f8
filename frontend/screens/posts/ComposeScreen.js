import { useEffect } from "react";
import { useController, useForm, useWatch } from "react-hook-form";
import { StyleSheet } from "react-native";

import { DraftPhotos } from "./DraftPhotos";
import { PlaceTagField } from "./PlaceTagField";
import { TopicChips } from "./TopicChips";
import { AppText } from "../../components/AppText";
import { Button } from "../../components/Button";
import { ChipBar } from "../../components/Chip";
import { FormField } from "../../components/fields/FormField";
import { IconButton } from "../../components/IconButton";
import { PhotoPermissionNotice } from "../../components/PhotoPermissionNotice";
import { Screen } from "../../components/Screen";
import { SectionLabel } from "../../components/SectionLabel";
import { Row } from "../../components/Stacks";
import { useAdapters } from "../../context/AdaptersContext";
import { usePhotoPicker } from "../../hooks/usePhotoPicker";
import { usePreference } from "../../hooks/usePreference";
import { postWrite } from "../../queries/posts";
import { useEnqueueWrite } from "../../queries/writeQueue";
import { formatNumber } from "../../utils/format";
import { playLightHaptic } from "../../utils/haptics";
import { countCharacters, createTextRules, getConstraints } from "../../utils/validation";

const EMPTY_DRAFT = { text: "", topic: null, place: null, photos: [] };
const TEXT_RULES = createTextRules("PostRequest", "text", "Write something first.");
const { maxLength } = getConstraints("PostRequest", "text");
const { maxItems: maxPhotoCount } = getConstraints("PostRequest", "photoIds");
const PHOTO_SOURCES = [
	{ source: "library", icon: "images-outline", label: "Add photos" },
	{ source: "camera", icon: "camera-outline", label: "Take a photo" },
];

export const ComposeScreen = ({ navigation }) => {
	const { photos: photoAdapter } = useAdapters();
	const [draft, saveDraft] = usePreference("postDraft", EMPTY_DRAFT);
	const form = useForm({ defaultValues: draft });
	const { control } = form;
	const { field: photosField } = useController({ control, name: "photos" });
	const { field: topicField } = useController({ control, name: "topic" });
	const { field: placeField } = useController({ control, name: "place" });
	const characterCount = countCharacters(useWatch({ control, name: "text" }).trim());
	const appendPhotos = (newPhotos) =>
		photosField.onChange([...form.getValues("photos"), ...newPhotos]);
	const { pickPhotos, deniedSources } = usePhotoPicker({
		recoveryKey: "post",
		onRecovered: appendPhotos,
	});
	const enqueuePost = useEnqueueWrite(postWrite);
	const photos = photosField.value;

	useEffect(
		// The store freezes what it is given, and the form goes on changing its own object.
		() =>
			form.subscribe({
				formState: { values: true },
				callback: ({ values }) => saveDraft(JSON.parse(JSON.stringify(values))),
			}),
		[form, saveDraft],
	);

	const addPhotos = async (source) =>
		appendPhotos(await pickPhotos(source, maxPhotoCount - photos.length));
	const removePhoto = (photo) => {
		photosField.onChange(photos.filter(({ name }) => name !== photo.name));
		photoAdapter.remove(photo);
	};
	const submitForm = form.handleSubmit(({ text, topic, place }) => {
		enqueuePost({ text: text.trim(), topic, ...place }, photos);
		saveDraft(EMPTY_DRAFT);
		playLightHaptic();
		navigation.goBack();
	});

	const footer = (
		<Row gap={8}>
			{PHOTO_SOURCES.map(({ source, icon, label }) => (
				<IconButton
					key={source}
					icon={icon}
					label={label}
					disabled={deniedSources.includes(source) || photos.length >= maxPhotoCount}
					onPress={() => addPhotos(source)}
				/>
			))}
			<Button
				label="Post"
				icon="arrow-up"
				isFlexible
				disabled={form.formState.isSubmitting || form.formState.isSubmitSuccessful}
				onPress={submitForm}
			/>
		</Row>
	);
	const counter = (
		<AppText variant="control" tone={characterCount > maxLength ? "error" : "neutral"}>
			{formatNumber(characterCount)} / {formatNumber(maxLength)}
		</AppText>
	);

	return (
		<Screen title="New post" headerActions={counter} footer={footer}>
			<FormField
				form={form}
				name="text"
				rules={TEXT_RULES}
				accessibilityLabel="Your post"
				placeholder="What’s it like out there?"
				hint={characterCount > 0 ? "Your draft is saved on this phone." : undefined}
				multiline
				autoFocus
				style={styles.text}
			/>
			<PhotoPermissionNotice deniedSources={deniedSources} />
			{photos.length > 0 && <DraftPhotos photos={photos} onRemove={removePhoto} />}
			<SectionLabel label="Topic (optional)" />
			<ChipBar>
				<TopicChips
					topic={topicField.value}
					onChange={(topic) => topicField.onChange(topic ?? null)}
				/>
			</ChipBar>
			<PlaceTagField value={placeField.value} onChange={placeField.onChange} />
		</Screen>
	);
};

const styles = StyleSheet.create({
	text: { minHeight: 150, fontSize: 18 },
});
