/** Parameters of GET /locations for each kind of help. */
export const PROVIDER_FILTERS = {
	roadside: { type: "roadside" },
	towing: { amenities: "towing" },
	tires: { amenities: "tires" },
	repair: { service: "repair" },
};

export const PROVIDER_FILTER_LABELS = {
	roadside: "Roadside",
	towing: "Towing",
	tires: "Tires",
	repair: "Repair shops",
};
