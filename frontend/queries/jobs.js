import {
	keepPreviousData,
	useMutation,
	useQuery,
	useQueryClient,
} from "@tanstack/react-query";
import { isFuture } from "date-fns/isFuture";

import { keepOffline } from "./offlineCopies";
import { usePagedQuery } from "./paging";
import { queryKeys } from "./queryKeys";
import { httpClient } from "../services/httpClient";

/** @typedef {import("../services/apiTypes").components["schemas"]} Schemas */

const SAVED_JOBS_KEY = queryKeys.jobs.part("saved");

// An offline copy can outlive a listing.
const dropExpiredJobs = (jobs) => jobs.filter((job) => isFuture(new Date(job.expiresAt)));

export const useMatchingJobsQuery = ({ text, jobType }) =>
	usePagedQuery({
		queryKey: queryKeys.jobs.list({ text, jobType }),
		path: "/jobs",
		params: { q: text, jobType },
		placeholderData: keepPreviousData,
	});

export const useJobSummaryQuery = () =>
	useQuery({
		queryKey: queryKeys.jobs.part("summary"),
		/** @returns {Promise<Schemas["JobSummaryResponse"]>} */
		queryFn: () => httpClient.get("/jobs/summary"),
	});

export const useSavedJobsQuery = () =>
	useQuery({
		queryKey: SAVED_JOBS_KEY,
		/** @returns {Promise<Schemas["JobResponse"][]>} */
		queryFn: async () => (await httpClient.get("/saved-jobs")).items,
		select: dropExpiredJobs,
		...keepOffline(),
	});

/** A saved job shows at once, and offline, from the saved list. */
export const useJobQuery = (jobId) =>
	useQuery({
		queryKey: queryKeys.jobs.detail(jobId),
		/** @returns {Promise<Schemas["JobResponse"]>} */
		queryFn: () => httpClient.get(`/jobs/${jobId}`),
		placeholderData: useSavedJobsQuery().data?.find((job) => job.id === jobId),
	});

export const useSaveJobMutation = () => {
	const queryClient = useQueryClient();
	return useMutation({
		mutationFn: ({ job, isSaved }) =>
			isSaved
				? httpClient.put(`/saved-jobs/${job.id}`)
				: httpClient.delete(`/saved-jobs/${job.id}`),
		onSuccess: (_, { job, isSaved }) => {
			queryClient.setQueryData(SAVED_JOBS_KEY, (jobs = []) => [
				...(isSaved ? [job] : []),
				...jobs.filter(({ id }) => id !== job.id),
			]);
			queryClient.invalidateQueries({ queryKey: SAVED_JOBS_KEY });
		},
	});
};
