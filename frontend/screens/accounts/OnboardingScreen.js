import { useState } from "react";
import { useForm } from "react-hook-form";

import {
	CareerFields,
	IdentityFields,
	buildProfileRequest,
	getProfileFormValues,
} from "./ProfileFields";
import { AppText } from "../../components/AppText";
import { BackButton } from "../../components/BackButton";
import { Button } from "../../components/Button";
import { FormError } from "../../components/fields/FormField";
import { ProgressBar } from "../../components/ProgressBar";
import { HeaderBar, Screen } from "../../components/Screen";
import { Column } from "../../components/Stacks";
import { useBackButton } from "../../hooks/useBackButton";
import { useAccount, useUpdateProfileMutation } from "../../queries/accounts";
import { useSignOutMutation } from "../../queries/auth";
import { createSubmitHandler } from "../../utils/validation";
import { TruckFields } from "../trucks/TruckFields";
import { useTruckForm } from "../trucks/useTruckForm";

const STEPS = [
	{
		title: "Welcome aboard",
		introduction: "Tell other drivers who’s talking.",
		Fields: IdentityFields,
	},
	{
		title: "Your driving",
		introduction: "We use this to match you with jobs.",
		Fields: CareerFields,
	},
	{
		title: "Your truck",
		introduction: "Every route is checked against these numbers.",
		Fields: TruckFields,
	},
];

export const OnboardingScreen = () => {
	const [stepIndex, setStepIndex] = useState(0);
	const profileForm = useForm({
		mode: "onTouched",
		defaultValues: getProfileFormValues(useAccount()),
	});
	const truckForm = useTruckForm();
	const updateProfile = useUpdateProfileMutation();
	const signOut = useSignOutMutation();

	const showPreviousStep = () => setStepIndex(stepIndex - 1);
	useBackButton(stepIndex > 0, showPreviousStep);

	const submitHandlers = [
		profileForm.handleSubmit(() => setStepIndex(1)),
		createSubmitHandler(profileForm, async (values) => {
			await updateProfile.mutateAsync(buildProfileRequest(values));
			setStepIndex(2);
		}),
		truckForm.submitForm,
	];
	const { title, introduction, Fields } = STEPS[stepIndex];
	const isLastStep = stepIndex === STEPS.length - 1;
	const form = isLastStep ? truckForm.form : profileForm;
	const stepLabel = `Step ${stepIndex + 1} of ${STEPS.length}`;

	return (
		<Screen
			key={stepIndex}
			header={
				<HeaderBar>
					{stepIndex > 0 && <BackButton onPress={showPreviousStep} />}
					<Column isFlexible gap={6}>
						<AppText variant="label">{stepLabel}</AppText>
						<ProgressBar label={stepLabel} value={stepIndex + 1} maximum={STEPS.length} />
					</Column>
					{stepIndex === 0 && (
						<Button
							label="Sign out"
							variant="link"
							isCompact
							onPress={() => signOut.mutate()}
						/>
					)}
				</HeaderBar>
			}
			footer={
				<>
					<FormError form={form} />
					<Button
						label={isLastStep ? "Finish" : "Continue"}
						isLoading={updateProfile.isPending || truckForm.isSaving}
						onPress={submitHandlers[stepIndex]}
					/>
				</>
			}
		>
			<Column gap={2}>
				<AppText role="heading" variant="tabTitle">
					{title}
				</AppText>
				<AppText tone="neutral">{introduction}</AppText>
			</Column>
			<Fields form={form} />
		</Screen>
	);
};
