import { useForm } from "react-hook-form";

import { GROUP_NAME_RULES, MAX_OTHER_MEMBER_COUNT } from "./groupRules";
import { Button } from "../../components/Button";
import { FormError, FormField } from "../../components/fields/FormField";
import { FriendsField } from "../../components/fields/FriendsField";
import { Screen } from "../../components/Screen";
import { useDiscardGuard } from "../../hooks/useDiscardGuard";
import { useCreateGroupMutation } from "../../queries/conversations";
import { createSubmitHandler } from "../../utils/validation";

export const NewGroupScreen = ({ navigation }) => {
	const form = useForm({ defaultValues: { name: "", members: [] } });
	const allowLeaving = useDiscardGuard(form.formState.isDirty);
	const createGroup = useCreateGroupMutation();

	const submitForm = createSubmitHandler(form, async ({ name, members }) => {
		const group = await createGroup.mutateAsync({
			name,
			memberIds: members.map(({ id }) => id),
		});
		allowLeaving();
		navigation.replace("Conversation", { conversationId: group.id });
	});

	return (
		<Screen
			title="New group"
			footer={
				<>
					<FormError form={form} />
					<Button
						label="Create group"
						isLoading={createGroup.isPending}
						onPress={submitForm}
					/>
				</>
			}
		>
			<FormField
				form={form}
				name="name"
				label="Group name"
				placeholder="I-80 night crew"
				rules={GROUP_NAME_RULES}
				enterKeyHint="done"
			/>
			<FormField
				as={FriendsField}
				form={form}
				name="members"
				label="Members"
				maxCount={MAX_OTHER_MEMBER_COUNT}
				rules={{ required: "Add at least one friend." }}
			/>
		</Screen>
	);
};
