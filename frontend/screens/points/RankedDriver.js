import { Avatar } from "../../components/Avatar";
import { IconTile } from "../../components/IconTile";

/** An entry has no user when the driver is blocked or has left. */
export const getEntryName = (entry) => entry.user?.displayName ?? "A driver";

export const EntryAvatar = ({ entry, size }) =>
	entry.user ? (
		<Avatar driver={entry.user} size={size} />
	) : (
		<IconTile icon="person" tone="neutral" size={size} />
	);
