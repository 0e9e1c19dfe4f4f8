import { AppText } from "../../components/AppText";
import { Avatar } from "../../components/Avatar";
import { useConfirmation } from "../../components/Confirmation";
import { ListRow } from "../../components/ListRow";
import { Panel, PanelList } from "../../components/Panel";
import { Screen } from "../../components/Screen";
import { Column, Row } from "../../components/Stacks";
import { useAccount } from "../../queries/accounts";
import { useSignOutMutation } from "../../queries/auth";
import { JOB_TYPE_LABELS } from "../../utils/drivers";
import { joinDetails } from "../../utils/format";
import { STATE_NAMES } from "../../utils/states";

export const ProfileScreen = ({ navigation }) => {
	const account = useAccount();
	const requestConfirmation = useConfirmation();
	const signOut = useSignOutMutation();

	const confirmSignOut = async () => {
		const isConfirmed = await requestConfirmation({
			title: "Sign out?",
			message: "You’ll need your email and password to get back in.",
			confirmLabel: "Sign out",
		});
		if (isConfirmed) {
			signOut.mutate();
		}
	};

	return (
		<Screen title="Profile">
			<Panel>
				<Row gap={14}>
					<Avatar driver={account} size={68} />
					<Column gap={2} isFlexible>
						<AppText variant="screenTitle">{account.displayName}</AppText>
						<AppText variant="secondary">
							{joinDetails(
								STATE_NAMES[account.homeState],
								JOB_TYPE_LABELS[account.jobType],
							)}
						</AppText>
						<AppText variant="secondary">{account.email}</AppText>
					</Column>
				</Row>
			</Panel>
			<PanelList>
				<ListRow
					icon="truck"
					title="Your trucks"
					onPress={() => navigation.navigate("Trucks")}
				/>
				<ListRow icon="log-out" tone="error" title="Sign out" onPress={confirmSignOut} />
			</PanelList>
		</Screen>
	);
};
