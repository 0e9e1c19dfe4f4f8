import { useQueryClient } from "@tanstack/react-query";

import { listViewedLocations } from "../../queries/locations";
import { computeDistanceMi } from "../../utils/geometry";

const normalizeText = (text) => text.toLowerCase().replace(/['’]/g, "");

/** The locations that open without signal and contain every word of `text`, nearest first. */
export const useViewedLocations = (center, text) => {
	const words = normalizeText(text).split(/\s+/);
	return listViewedLocations(useQueryClient())
		.filter(({ name, brand, address }) => {
			const description = normalizeText([name, brand, address].join(" "));
			return words.every((word) => description.includes(word));
		})
		.map((location) => ({ ...location, distanceMi: computeDistanceMi(center, location) }))
		.sort((first, second) => first.distanceMi - second.distanceMi);
};
