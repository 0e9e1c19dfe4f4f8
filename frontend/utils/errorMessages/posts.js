export const POST_MESSAGES = {
	invalid_photo: "That photo can’t be read. Try another one.",
	photo_too_large: "That photo is too large. Try another one.",
	photo_not_found: "A photo has to be sent again.",
	photo_missing: "A photo is no longer on this phone.",
	not_author: "Only the driver who wrote it can do that.",
};
