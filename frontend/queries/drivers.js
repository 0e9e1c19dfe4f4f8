import { useQuery } from "@tanstack/react-query";

import { queryKeys } from "./queryKeys";
import { httpClient } from "../services/httpClient";

export const useDriverProfileQuery = (driverId) =>
	useQuery({
		queryKey: queryKeys.drivers.detail(driverId),
		queryFn: () => httpClient.get(`/drivers/${driverId}`),
	});
