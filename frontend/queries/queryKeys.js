// Every key starts with its resource name, so `all` invalidates everything of one resource.
const createKeys = (resource) => ({
	all: [resource],
	lists: [resource, "list"],
	list: (parameters = {}) => [resource, "list", parameters],
	detail: (id) => [resource, "detail", id],
	part: (name, ...parameters) => [resource, name, ...parameters],
});

export const queryKeys = {
	account: createKeys("account"),
	conversations: createKeys("conversations"),
	drivers: createKeys("drivers"),
	friends: createKeys("friends"),
	geocoding: createKeys("geocoding"),
	jobs: createKeys("jobs"),
	legal: createKeys("legal"),
	locations: createKeys("locations"),
	meetups: createKeys("meetups"),
	moderation: createKeys("moderation"),
	nearby: createKeys("nearby"),
	news: createKeys("news"),
	notifications: createKeys("notifications"),
	points: createKeys("points"),
	position: createKeys("position"),
	posts: createKeys("posts"),
	trips: createKeys("trips"),
	trucks: createKeys("trucks"),
	verification: createKeys("verification"),
	weather: createKeys("weather"),
};
