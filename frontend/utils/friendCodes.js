// A driver's QR code holds the deep link to the AddFriend screen.
const LINK_PREFIX = "haulpost://add-friend/";
const UUID_PATTERN = /^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/;

export const isDriverId = (text) => UUID_PATTERN.test(text);

export const createFriendLink = (driverId) => LINK_PREFIX + driverId;

/** Returns the driver's id, or null for a foreign or damaged code. */
export const parseFriendLink = (text) => {
	const link = text.trim().toLowerCase();
	const driverId = link.slice(LINK_PREFIX.length);
	return link.startsWith(LINK_PREFIX) && isDriverId(driverId) ? driverId : null;
};
