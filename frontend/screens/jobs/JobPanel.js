import { useNavigation } from "@react-navigation/native";
import { StyleSheet, View } from "react-native";

import { formatExperience } from "./requirements";
import { SaveJobButton } from "./SaveJobButton";
import { AppText } from "../../components/AppText";
import { Panel } from "../../components/Panel";
import { Column, Row } from "../../components/Stacks";
import { Tag } from "../../components/Tag";
import { ENDORSEMENT_LABELS, JOB_TYPE_LABELS } from "../../utils/drivers";
import { joinDetails } from "../../utils/format";

export const JobPanel = ({ job }) => {
	const navigation = useNavigation();
	return (
		<View>
			<Panel
				onPress={() => navigation.navigate("Job", { jobId: job.id })}
				style={styles.panel}
			>
				<Column gap={1} style={styles.heading}>
					<AppText variant="itemTitle" numberOfLines={2}>
						{job.title}
					</AppText>
					<AppText variant="secondary" numberOfLines={2}>
						{joinDetails(job.employer, job.region)}
					</AppText>
				</Column>
				<Row isWrapping gap={6}>
					<AppText variant="smallFigure" tone="success" style={styles.pay}>
						{job.payText}
					</AppText>
					<Row isWrapping gap={6} style={styles.tags}>
						<Tag tone="info" label={JOB_TYPE_LABELS[job.jobType]} />
						<Tag label={formatExperience(job.minExperienceYears)} />
						{job.requiredEndorsements.map((endorsement) => (
							<Tag key={endorsement} label={ENDORSEMENT_LABELS[endorsement]} />
						))}
					</Row>
				</Row>
			</Panel>
			<SaveJobButton job={job} variant="plain" style={styles.save} />
		</View>
	);
};

const styles = StyleSheet.create({
	panel: { gap: 8, paddingVertical: 14 },
	heading: { paddingRight: 34 },
	pay: { flexGrow: 1, fontSize: 18 },
	tags: { flexShrink: 1 },
	save: { position: "absolute", top: 8, right: 6 },
});
