import { useMutation, useQueryClient } from "@tanstack/react-query";

export const invalidateKeys = (queryClient, keys) =>
	Promise.all(keys.map((queryKey) => queryClient.invalidateQueries({ queryKey })));

/** A mutation that stays pending until the queries under `keys` have been fetched again. */
export const useInvalidatingMutation = (mutationFn, keys) => {
	const queryClient = useQueryClient();
	return useMutation({ mutationFn, onSuccess: () => invalidateKeys(queryClient, keys) });
};
