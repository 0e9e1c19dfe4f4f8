import { DriverRow } from "../../components/DriverRow";
import { FriendList } from "../../components/FriendList";
import { ListRow } from "../../components/ListRow";
import { PanelList } from "../../components/Panel";
import { Screen } from "../../components/Screen";
import { SectionLabel } from "../../components/SectionLabel";
import { useOpenChat } from "../../hooks/useOpenChat";

export const NewChatScreen = ({ navigation }) => {
	const { openChat, isOpening } = useOpenChat({ shouldReplace: true });
	return (
		<Screen title="New chat" isScrollable={false}>
			<FriendList
				header={
					<>
						<PanelList>
							<ListRow
								icon="people"
								title="New group"
								onPress={() => navigation.replace("NewGroup")}
							/>
						</PanelList>
						<SectionLabel label="Friends" />
					</>
				}
				renderRow={(driver) => (
					<DriverRow
						driver={driver}
						disabled={isOpening}
						onPress={() => openChat({ driverId: driver.id })}
					/>
				)}
			/>
		</Screen>
	);
};
