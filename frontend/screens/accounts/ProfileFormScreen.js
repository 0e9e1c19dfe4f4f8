import { useForm } from "react-hook-form";

import { AvatarEditor } from "./AvatarEditor";
import {
	buildProfileRequest,
	CareerFields,
	getProfileFormValues,
	IdentityFields,
} from "./ProfileFields";
import { FormScreen } from "../../components/FormScreen";
import { useAccount, useUpdateProfileMutation } from "../../queries/accounts";

export const ProfileFormScreen = () => {
	const account = useAccount();
	const form = useForm({ defaultValues: getProfileFormValues(account) });
	const updateProfile = useUpdateProfileMutation();
	return (
		<FormScreen
			title="Edit profile"
			form={form}
			submitLabel="Save profile"
			savedMessage="Profile saved"
			onSubmit={(values) => updateProfile.mutateAsync(buildProfileRequest(values))}
		>
			<AvatarEditor account={account} />
			<IdentityFields form={form} />
			<CareerFields form={form} />
		</FormScreen>
	);
};
