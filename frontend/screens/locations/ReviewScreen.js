import { useForm } from "react-hook-form";

import { StarRatingField } from "./StarRating";
import { useQueuedReviews } from "./useQueuedReviews";
import { AppText } from "../../components/AppText";
import { Button } from "../../components/Button";
import { useConfirmation } from "../../components/Confirmation";
import { FormField } from "../../components/fields/FormField";
import { Panel } from "../../components/Panel";
import { QueryState } from "../../components/QueryState";
import { Screen } from "../../components/Screen";
import { useSnackbar } from "../../components/Snackbar";
import { useDiscardGuard } from "../../hooks/useDiscardGuard";
import {
	reviewWrite,
	useDeleteReviewMutation,
	useLocationQuery,
	useReviewsQuery,
} from "../../queries/locations";
import { useEnqueueWrite } from "../../queries/writeQueue";
import { playLightHaptic } from "../../utils/haptics";
import { createTextRules } from "../../utils/validation";

const ReviewForm = ({ navigation, location, savedReview }) => {
	const latestReview = useQueuedReviews(location.id).at(-1)?.payload ?? savedReview;
	const form = useForm({
		defaultValues: {
			rating: latestReview?.rating ?? null,
			text: latestReview?.text ?? "",
		},
	});
	const allowLeaving = useDiscardGuard(form.formState.isDirty);
	const enqueueReview = useEnqueueWrite(reviewWrite);
	const deleteReview = useDeleteReviewMutation();
	const requestConfirmation = useConfirmation();
	const { showMessage, showError } = useSnackbar();

	const leaveForm = () => {
		allowLeaving();
		navigation.goBack();
	};
	const submitForm = form.handleSubmit(({ rating, text }) => {
		enqueueReview({
			locationId: location.id,
			locationName: location.name,
			rating,
			text: text.trim(),
		});
		playLightHaptic();
		leaveForm();
	});
	const confirmDeletion = async () => {
		const isConfirmed = await requestConfirmation({
			title: "Delete your review?",
			message: "Its points go with it.",
			confirmLabel: "Delete",
		});
		if (isConfirmed) {
			deleteReview.mutate(savedReview, {
				onError: showError,
				onSuccess: () => {
					showMessage("Review deleted");
					leaveForm();
				},
			});
		}
	};

	return (
		<Screen
			title={latestReview ? "Edit your review" : "Write a review"}
			footer={
				<Button
					label={latestReview ? "Save changes" : "Post review"}
					disabled={form.formState.isSubmitSuccessful}
					onPress={submitForm}
				/>
			}
		>
			<Panel>
				<AppText variant="screenTitle">{location.name}</AppText>
				<FormField
					as={StarRatingField}
					form={form}
					name="rating"
					rules={{ required: "Choose 1 to 5 stars." }}
					label="Your rating"
				/>
				<FormField
					form={form}
					name="text"
					rules={createTextRules("ReviewRequest", "text")}
					label="Your review (optional)"
					placeholder="Room to turn, lighting, showers, how they treated you"
					multiline
				/>
			</Panel>
			{savedReview && (
				<Button
					label="Delete review"
					icon="trash"
					variant="error"
					isLoading={deleteReview.isPending}
					onPress={confirmDeletion}
				/>
			)}
		</Screen>
	);
};

export const ReviewScreen = ({ navigation, route: { params } }) => {
	const locationQuery = useLocationQuery(params.locationId);
	const reviewsQuery = useReviewsQuery(params.locationId);
	// Without signal the form opens anyway. The API then replaces any earlier review.
	const isReady = locationQuery.data && !reviewsQuery.isLoading;
	return isReady ? (
		<ReviewForm
			navigation={navigation}
			location={locationQuery.data}
			savedReview={reviewsQuery.data?.find(({ isOwn }) => isOwn)}
		/>
	) : (
		<Screen title="Review">
			<QueryState query={locationQuery.data ? reviewsQuery : locationQuery} />
		</Screen>
	);
};
