import { AppText } from "../../components/AppText";
import { IconButton } from "../../components/IconButton";
import { Notice } from "../../components/Notice";
import { Panel } from "../../components/Panel";
import { Column, Row } from "../../components/Stacks";
import { useAdapters } from "../../context/AdaptersContext";
import { useDriverPlace } from "../../hooks/useDriverPlace";
import { useIsNarrow } from "../../hooks/useIsNarrow";
import { useShareText } from "../../hooks/useShareText";
import { usePlaceLabel } from "../../queries/weather";
import { formatCoordinates, spellOutPosition } from "../../utils/positions";

/** Only the phone's own position is read out: a typed city would send help to its center. */
export const PositionPanel = () => {
	const { systemSettings } = useAdapters();
	const shareText = useShareText();
	const isNarrow = useIsNarrow();
	const { position, isApproximate, place, status, requestPosition } = useDriverPlace();
	const town = usePlaceLabel(place);

	if (!position) {
		return (
			<Notice
				tone="warning"
				icon="location"
				message="Give the dispatcher your highway, direction and mile marker."
				action={{
					label: "Use my exact position",
					onPress: status === "denied" ? systemSettings.open : requestPosition,
				}}
			/>
		);
	}

	if (isApproximate) {
		return (
			<Notice
				tone="warning"
				icon="location"
				message="Your phone has only a rough position, which can be miles off. Give the dispatcher your highway, direction and mile marker."
				action={{ label: "Turn on precise location", onPress: systemSettings.open }}
			/>
		);
	}

	const sharePosition = () =>
		shareText(
			`My truck is at ${formatCoordinates(position)}${town ? `, near ${town}` : ""}.`,
		);

	return (
		<Panel>
			<Row gap={8}>
				<Column gap={2} isFlexible>
					<AppText variant="label">Tell the dispatcher</AppText>
					<AppText selectable variant={isNarrow ? "smallFigure" : "figure"}>
						{spellOutPosition(position).join("\n")}
					</AppText>
				</Column>
				<IconButton icon="refresh" label="Update my position" onPress={requestPosition} />
				<IconButton
					icon="share-outline"
					label="Share my position"
					onPress={sharePosition}
				/>
			</Row>
			<AppText tone="neutral">
				{town && `Near ${town}. `}Add your highway, direction and mile marker.
			</AppText>
		</Panel>
	);
};
