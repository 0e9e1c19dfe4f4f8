import { StyleSheet } from "react-native";

import { AppText } from "../../components/AppText";
import { Avatar } from "../../components/Avatar";
import { DriverName } from "../../components/DriverName";
import { Panel } from "../../components/Panel";
import { Column } from "../../components/Stacks";
import { JOB_TYPE_LABELS } from "../../utils/drivers";
import { formatCount, joinDetails } from "../../utils/format";
import { STATE_NAMES } from "../../utils/states";

export const DriverCard = ({ driver, children }) => (
	<Panel style={styles.card}>
		<Column gap={4} style={styles.identity}>
			<Avatar driver={driver} size={84} />
			<DriverName driver={driver} variant="screenTitle" />
			<AppText variant="secondary" isCentered>
				{joinDetails(
					STATE_NAMES[driver.homeState],
					JOB_TYPE_LABELS[driver.jobType],
					formatCount(driver.experienceYears, "year"),
				)}
			</AppText>
		</Column>
		{children}
	</Panel>
);

const styles = StyleSheet.create({
	card: { paddingVertical: 24, gap: 16 },
	identity: { alignItems: "center" },
});
