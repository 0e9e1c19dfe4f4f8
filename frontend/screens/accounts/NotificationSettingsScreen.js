import { AppText } from "../../components/AppText";
import { toggleValue } from "../../components/fields/ChoiceField";
import { SwitchField } from "../../components/fields/SwitchField";
import { Notice } from "../../components/Notice";
import { PanelList } from "../../components/Panel";
import { Screen } from "../../components/Screen";
import { useSnackbar } from "../../components/Snackbar";
import { useAdapters } from "../../context/AdaptersContext";
import { useAccount, useUpdateProfileMutation } from "../../queries/accounts";
import { usePushRegistrationQuery, useRequestPushPermission } from "../../queries/push";

const GROUPS = {
	messages: { label: "Messages", description: "Chats and groups", icon: "chatbubbles" },
	friends: {
		label: "Friends",
		description: "Requests and acceptances",
		icon: "people",
		tone: "success",
	},
	meetups: {
		label: "Meetups",
		description: "Invitations, changes, reminders",
		icon: "calendar",
		tone: "error",
	},
	comments: { label: "Comments", description: "On your posts", icon: "chatbox" },
	badges: {
		label: "Badges",
		description: "When you earn one",
		icon: "ribbon",
		tone: "warning",
	},
	account: {
		label: "Account",
		description: "Verification and moderation",
		icon: "shield-checkmark",
		tone: "neutral",
	},
};

const PermissionNotice = () => {
	const { systemSettings } = useAdapters();
	const status = usePushRegistrationQuery().data;
	const requestPermission = useRequestPushPermission();
	const actions = {
		denied: { label: "Open settings", onPress: systemSettings.open },
		undetermined: {
			label: "Allow notifications",
			onPress: requestPermission,
		},
	};
	return (
		status in actions && (
			<Notice
				tone="warning"
				icon="notifications-off"
				message="This phone isn’t showing notifications from Haulpost."
				action={actions[status]}
			/>
		)
	);
};

export const NotificationSettingsScreen = () => {
	const account = useAccount();
	const updateProfile = useUpdateProfileMutation();
	const { showError } = useSnackbar();
	const { mutedNotificationGroups } = updateProfile.isPending
		? updateProfile.variables
		: account;

	const toggleGroup = (group) =>
		updateProfile.mutate(
			{ mutedNotificationGroups: toggleValue(mutedNotificationGroups, group) },
			{ onError: showError },
		);

	return (
		<Screen title="Notification settings">
			<PermissionNotice />
			<PanelList>
				{Object.entries(GROUPS).map(([group, props]) => (
					<SwitchField
						key={group}
						value={!mutedNotificationGroups.includes(group)}
						onChange={() => toggleGroup(group)}
						{...props}
					/>
				))}
			</PanelList>
			<AppText variant="secondary" isCentered>
				What you turn off stays quiet, but still shows in the app.
			</AppText>
		</Screen>
	);
};
