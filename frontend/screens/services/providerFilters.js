const PROVIDER_TYPES = "roadside,maintenance";

/**
 * The label and the parameters of GET /locations for each kind of help. Imported locations rarely
 * list towing or tires as an amenity, and `q` matches a name as well as an amenity.
 */
export const PROVIDER_FILTERS = {
	all: { label: "All", params: { type: PROVIDER_TYPES } },
	roadside: { label: "Roadside", params: { type: "roadside" } },
	towing: { label: "Towing", params: { type: PROVIDER_TYPES, q: "towing" } },
	tires: { label: "Tires", params: { q: "tire" } },
	repair: { label: "Repair shops", params: { service: "repair" } },
};
