import { ProfileHeader } from "./ProfileHeader";
import { ModerationRow, NearbyRow, SignOutRow, ThemeRow } from "./SettingRows";
import { Button } from "../../components/Button";
import { ListRow } from "../../components/ListRow";
import { PanelList } from "../../components/Panel";
import { Screen } from "../../components/Screen";
import { SectionLabel } from "../../components/SectionLabel";
import { useAccountQuery } from "../../queries/accounts";
import { useTrucksQuery } from "../../queries/trucks";
import { useQueuedWrites } from "../../queries/writeQueue";
import { formatCount, joinDetails } from "../../utils/format";

const VERIFICATION_ROWS = {
	none: {
		icon: "card",
		tone: "warning",
		subtitle: "Not verified. Unlocks friends and chat.",
	},
	pending: { icon: "time", tone: "warning", subtitle: "Waiting for a moderator" },
	verified: { icon: "check-decagram", tone: "success", subtitle: "Verified" },
	rejected: { icon: "alert-circle", tone: "error", subtitle: "We need another photo" },
};

const describeTrucks = (trucks) =>
	trucks?.length > 0 &&
	joinDetails(trucks[0].name, trucks.length > 1 && `${trucks.length - 1} more`);

export const ProfileScreen = ({ navigation }) => {
	const { data: account, refetch } = useAccountQuery();
	const trucks = useTrucksQuery().data;
	const unsentCount = useQueuedWrites().length;
	const linkTo = (screenName, params) => () => navigation.navigate(screenName, params);

	return (
		<Screen
			title="Profile"
			onRefresh={refetch}
			headerActions={
				<Button
					isCompact
					variant="secondary"
					icon="pencil"
					label="Edit"
					accessibilityLabel="Edit profile"
					onPress={linkTo("ProfileForm")}
				/>
			}
		>
			<ProfileHeader account={account} />
			{account.role === "moderator" && (
				<PanelList>
					<ModerationRow />
				</PanelList>
			)}
			<SectionLabel label="Driving" />
			<PanelList>
				<ListRow
					title="License verification"
					onPress={linkTo("Verification")}
					{...VERIFICATION_ROWS[account.verification]}
				/>
				<ListRow
					icon="truck"
					title="Your trucks"
					subtitle={describeTrucks(trucks)}
					onPress={linkTo("Trucks")}
				/>
				<ListRow
					icon="chatbox"
					title="Your posts"
					subtitle="As other drivers see your profile"
					onPress={linkTo("Driver", { driverId: account.id })}
				/>
			</PanelList>
			<SectionLabel label="Privacy" />
			<PanelList>
				<NearbyRow />
				<ListRow
					icon="ban"
					tone="error"
					title="Blocked drivers"
					onPress={linkTo("BlockedDrivers")}
				/>
			</PanelList>
			<SectionLabel label="App" />
			<PanelList>
				<ListRow
					icon="notifications"
					tone="warning"
					title="Notification settings"
					onPress={linkTo("NotificationSettings")}
				/>
				<ThemeRow />
				<ListRow
					icon="cloud-upload"
					tone={unsentCount > 0 ? "warning" : "success"}
					title="Unsent items"
					subtitle={
						unsentCount > 0 ? formatCount(unsentCount, "item") : "Everything is sent"
					}
					onPress={linkTo("WriteQueue")}
				/>
				<ListRow
					icon="information-circle"
					title="About Haulpost"
					onPress={linkTo("About")}
				/>
			</PanelList>
			<SectionLabel label="Account" />
			<PanelList>
				<ListRow
					icon="key"
					tone="neutral"
					title="Change password"
					subtitle={account.email}
					onPress={linkTo("ChangePassword")}
				/>
				<SignOutRow />
				<ListRow
					icon="trash"
					tone="error"
					titleTone="error"
					title="Delete account"
					onPress={linkTo("DeleteAccount")}
				/>
			</PanelList>
		</Screen>
	);
};
