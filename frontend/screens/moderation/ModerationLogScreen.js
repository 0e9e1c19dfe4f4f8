import { format } from "date-fns/format";

import { ListRow } from "../../components/ListRow";
import { PagedPanelList } from "../../components/PagedPanelList";
import { Screen } from "../../components/Screen";
import { useModerationLogQuery } from "../../queries/moderation";
import { joinDetails } from "../../utils/format";

const KINDS = {
	remove: { verb: "Removed", icon: "trash", tone: "warning" },
	dismiss: { verb: "Dismissed reports of", icon: "close", tone: "neutral" },
	resolve: { verb: "Corrected", icon: "checkmark", tone: "success" },
	suspend: { verb: "Suspended", icon: "ban", tone: "error" },
	reinstate: { verb: "Reinstated", icon: "refresh", tone: "success" },
	approve: { verb: "Approved", icon: "card", tone: "success" },
	reject: { verb: "Rejected", icon: "card", tone: "error" },
	create: { verb: "Added", icon: "add", tone: "info" },
	update: { verb: "Edited", icon: "pencil", tone: "info" },
};
const OWNED_NOUNS = {
	post: "post",
	comment: "comment",
	review: "review",
	user: "profile",
	verification: "license",
};
const NAME_PREFIXES = { location: "", news_source: "the news source ", job: "the job " };

const describeTarget = ({ kind, targetType, driverName, targetName }) => {
	const name = driverName ?? "a former driver";
	if (kind === "suspend" || kind === "reinstate") {
		return name;
	}
	return targetType in OWNED_NOUNS
		? `${name}’s ${OWNED_NOUNS[targetType]}`
		: NAME_PREFIXES[targetType] + targetName;
};

const renderAction = (action) => {
	const { verb, icon, tone } = KINDS[action.kind];
	const isHiddenLocation = action.kind === "remove" && action.targetType === "location";
	return (
		<ListRow
			icon={icon}
			tone={tone}
			title={`${isHiddenLocation ? "Hid" : verb} ${describeTarget(action)}`}
			isTitleUnclipped
			subtitle={joinDetails(
				action.moderatorName ?? "A former moderator",
				format(new Date(action.createdAt), "MMM d, yyyy, h:mm a"),
			)}
		/>
	);
};

export const ModerationLogScreen = () => (
	<Screen title="History" isScrollable={false}>
		<PagedPanelList
			query={useModerationLogQuery()}
			renderRow={renderAction}

			empty={{
				icon: "time",
				title: "Nothing yet",
				message: "Every decision and edit is recorded here.",
			}}
		/>
	</Screen>
);
