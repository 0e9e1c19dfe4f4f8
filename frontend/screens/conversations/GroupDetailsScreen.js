import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useForm } from "react-hook-form";
import { StyleSheet } from "react-native";

import { ConversationAvatar } from "./ConversationAvatar";
import { GROUP_NAME_RULES, MAX_OTHER_MEMBER_COUNT } from "./groupRules";
import { AppText } from "../../components/AppText";
import { Button } from "../../components/Button";
import { useConfirmation } from "../../components/Confirmation";
import { DriverRow } from "../../components/DriverRow";
import { FormError, FormField } from "../../components/fields/FormField";
import { FriendPicker } from "../../components/FriendPicker";
import { ListRow } from "../../components/ListRow";
import { ModalSheet } from "../../components/ModalSheet";
import { PanelList } from "../../components/Panel";
import { QueryState } from "../../components/QueryState";
import { Screen } from "../../components/Screen";
import { SectionLabel } from "../../components/SectionLabel";
import { useSnackbar } from "../../components/Snackbar";
import { Column } from "../../components/Stacks";
import {
	useAddMembersMutation,
	useConversationQuery,
	useLeaveGroupMutation,
	useUpdateConversationMutation,
} from "../../queries/conversations";
import { formatCount } from "../../utils/format";
import { createSubmitHandler } from "../../utils/validation";

const RenameForm = ({ group, onSaved }) => {
	const form = useForm({ defaultValues: { name: group.name } });
	const updateGroup = useUpdateConversationMutation(group.id);
	const submitForm = createSubmitHandler(form, (values) =>
		updateGroup.mutateAsync(values).then(onSaved),
	);
	return (
		<>
			<FormField
				form={form}
				name="name"
				label="Group name"
				rules={GROUP_NAME_RULES}
				isInSheet
				enterKeyHint="done"
				onSubmitEditing={submitForm}
			/>
			<FormError form={form} />
			<Button label="Save name" isLoading={updateGroup.isPending} onPress={submitForm} />
		</>
	);
};

const GroupDetails = ({ group }) => {
	const navigation = useNavigation();
	const requestConfirmation = useConfirmation();
	const { showError } = useSnackbar();
	const addMembers = useAddMembersMutation(group.id);
	const leaveGroup = useLeaveGroupMutation(group.id);
	const [isPickerOpen, setIsPickerOpen] = useState(false);
	const [isRenameOpen, setIsRenameOpen] = useState(false);
	const { meetupId, members } = group;

	const addFriends = (drivers) =>
		drivers.length > 0 &&
		addMembers.mutate(
			drivers.map(({ id }) => id),
			{ onError: showError },
		);
	const confirmLeaving = async () => {
		const isConfirmed = await requestConfirmation({
			title: `Leave ${group.name}?`,
			message: "You’ll no longer see its messages, old or new.",
			confirmLabel: "Yes, leave",
		});
		if (isConfirmed) {
			// Past the conversation too, which the driver can no longer open.
			leaveGroup.mutateAsync().then(() => navigation.pop(2), showError);
		}
	};

	return (
		<>
			<Column style={styles.identity}>
				<ConversationAvatar conversation={group} size={84} />
				<AppText variant="screenTitle" isCentered>
					{group.name}
				</AppText>
			</Column>
			{meetupId ? (
				<PanelList>
					<ListRow
						icon="calendar"
						title="View the meetup"
						subtitle="Everyone invited is in this group"
						onPress={() => navigation.navigate("Meetup", { meetupId })}
					/>
				</PanelList>
			) : (
				<PanelList>
					<ListRow
						icon="person-add"
						title="Add friends"
						subtitle="They see new messages only"
						onPress={() => setIsPickerOpen(true)}
					/>
					<ListRow
						icon="create"
						title="Rename group"
						onPress={() => setIsRenameOpen(true)}
					/>
				</PanelList>
			)}
			<SectionLabel label={formatCount(members.length, "member")} />
			<PanelList>
				{members.map(({ driver }) => (
					<DriverRow key={driver.id} driver={driver} />
				))}
			</PanelList>
			<AppText variant="secondary" isCentered>
				To report or block a driver, open their profile.
			</AppText>
			<Button
				variant="error"
				label="Leave group"
				icon="exit"
				isLoading={leaveGroup.isPending}
				onPress={confirmLeaving}
			/>
			<FriendPicker
				title="Add friends"
				isOpen={isPickerOpen}
				lockedIds={members.map(({ driver }) => driver.id)}
				maxCount={MAX_OTHER_MEMBER_COUNT + 1 - members.length}
				onClose={() => setIsPickerOpen(false)}
				onSelect={addFriends}
			/>
			<ModalSheet
				title="Rename group"
				isOpen={isRenameOpen}
				onClose={() => setIsRenameOpen(false)}
			>
				<RenameForm group={group} onSaved={() => setIsRenameOpen(false)} />
			</ModalSheet>
		</>
	);
};

export const GroupDetailsScreen = ({ route }) => (
	<Screen title="Group">
		<QueryState query={useConversationQuery(route.params.conversationId)}>
			{(group) => <GroupDetails group={group} />}
		</QueryState>
	</Screen>
);

const styles = StyleSheet.create({
	identity: { alignItems: "center", paddingVertical: 12 },
});
