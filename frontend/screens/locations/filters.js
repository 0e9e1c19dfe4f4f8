export const NO_FILTERS = {
	service: null,
	type: [],
	brand: null,
	amenities: [],
	truckMake: null,
	openNow: false,
};

export const countFilters = (filters) =>
	Object.values(filters).flat().filter(Boolean).length;
