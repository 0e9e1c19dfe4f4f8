import { describeOpenState } from "./hours";
import { ReportControl } from "./ReportControls";
import { StatusTiles } from "./StatusTiles";
import { TypicalParkingChart } from "./TypicalParkingChart";
import { AppText } from "../../components/AppText";
import { Icon } from "../../components/Icon";
import { Panel } from "../../components/Panel";
import { QueuedWriteStatus } from "../../components/QueuedWriteStatus";
import { Column, Row } from "../../components/Stacks";
import { Tag } from "../../components/Tag";
import { usePalette } from "../../context/PaletteContext";
import { useCurrentTime } from "../../hooks/useCurrentTime";
import { useDriverPlace } from "../../hooks/useDriverPlace";
import { useOpenState } from "../../hooks/useOpenState";
import { describeReport, locationReportWrite } from "../../queries/locations";
import { useQueuedWrites } from "../../queries/writeQueue";
import { formatMiles, formatNumber, joinDetails } from "../../utils/format";
import { computeDistanceMi } from "../../utils/geometry";
import { LOCATION_TYPES } from "../../utils/locations";

const MAX_LARGE_NAME_LENGTH = 24;

const Heading = ({ location }) => {
	const palette = usePalette();
	const { position } = useDriverPlace();
	const listedState = useOpenState(location);
	// Only the detail says until when its state holds, and `location` can be a list's row.
	const openState = describeOpenState(
		location.dailyHours ? location : { ...location, openState: listedState },
		useCurrentTime(),
	);
	const { name, brand, reviewCount } = location;
	return (
		<Column gap={3}>
			<AppText
				role="heading"
				variant={name.length > MAX_LARGE_NAME_LENGTH ? "screenTitle" : "figure"}
			>
				{name}
			</AppText>
			<Row gap={5} isWrapping>
				<AppText variant="secondary">
					{reviewCount > 0 && (
						<AppText variant="control">
							<Icon name="star" size={15} color={palette.star} />{" "}
							{location.ratingAvg.toFixed(1)}{" "}
						</AppText>
					)}
					{joinDetails(
						reviewCount > 0 && `(${formatNumber(reviewCount)})`,
						brand && !name.includes(brand) && brand,
						LOCATION_TYPES[location.type].label,
						position && formatMiles(computeDistanceMi(position, location)),
					)}
					{" · "}
					<AppText variant="control" tone={openState.tone}>
						{openState.text}
					</AppText>
				</AppText>
				{location.isSample && <Tag label="Sample" icon="flask" tone="warning" />}
			</Row>
		</Column>
	);
};

/** The name, the live status and the quickest report. */
export const LocationOverview = ({ location, onReportPress }) => {
	const kinds = location.reportKinds;
	const quickKind = kinds.find((kind) => kind !== "fuel");
	const queuedReports = useQueuedWrites(locationReportWrite).filter(
		({ payload }) => payload.locationId === location.id,
	);
	return (
		<>
			<Heading location={location} />
			{kinds.length > 0 && (
				<StatusTiles location={location} kinds={kinds} onPress={onReportPress} />
			)}
			{quickKind && (
				<Panel>
					<ReportControl location={location} kind={quickKind} />
				</Panel>
			)}
			{queuedReports.map((item) => (
				<Panel key={item.id}>
					<AppText variant="itemTitle">{describeReport(item.payload.report)}</AppText>
					<QueuedWriteStatus item={item} />
				</Panel>
			))}
			{location.typicalParking && <TypicalParkingChart location={location} />}
		</>
	);
};
