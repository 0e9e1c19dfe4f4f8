import { useMutation, useQuery, useQueryClient } from "@tanstack/react-query";
import { format } from "date-fns/format";

import { useIdempotentPost } from "./idempotentPost";
import { invalidateKeys } from "./mutations";
import { keepOffline } from "./offlineCopies";
import { usePagedQuery } from "./paging";
import { queryKeys } from "./queryKeys";
import { httpClient } from "../services/httpClient";

const OFFLINE_MEETUP_COUNT = 10;

/** `period` is "upcoming" or "past". */
export const useMeetupsQuery = (period) =>
	usePagedQuery({
		queryKey: queryKeys.meetups.list({ period }),
		path: "/meetups",
		params: { period },
		...keepOffline(2),
	});

export const useMeetupQuery = (meetupId) =>
	useQuery({
		queryKey: queryKeys.meetups.detail(meetupId),
		/** @returns {Promise<import("../services/apiTypes").components["schemas"]["MeetupResponse"]>} */
		queryFn: () => httpClient.get(`/meetups/${meetupId}`),
		enabled: Boolean(meetupId),
		...keepOffline(OFFLINE_MEETUP_COUNT),
	});

/** `wallClock` is a Date whose local fields are read as the time at `place`. */
const getVenueTimeOptions = (place, wallClock) => {
	const localTime = format(wallClock, "yyyy-MM-dd'T'HH:mm:ss");
	const params = { lat: place?.lat, lng: place?.lng, localTime };
	return {
		queryKey: queryKeys.meetups.part("venueTime", params),
		queryFn: () => httpClient.get("/meetups/venue-time", { params }),
		staleTime: Infinity,
	};
};

export const useVenueTimeQuery = (place, wallClock) =>
	useQuery({ ...getVenueTimeOptions(place, wallClock), enabled: Boolean(place) });

const useMeetupMutation = (mutationFn) => {
	const queryClient = useQueryClient();
	return useMutation({
		mutationFn,
		onSuccess: (meetup) => {
			queryClient.setQueryData(queryKeys.meetups.detail(meetup.id), meetup);
			invalidateKeys(queryClient, [queryKeys.meetups.lists, queryKeys.points.all]);
		},
	});
};

/** Updates the meetup with `meetupId`, or creates one. Its variable is the form's values. */
export const useSaveMeetupMutation = (meetupId) => {
	const createMeetup = useIdempotentPost("/meetups");
	return useMeetupMutation(async ({ title, place, startsAt, invitees }) => {
		const venueTime = await getVenueTimeOptions(place, startsAt).queryFn();
		const body = {
			title,
			locationId: place.locationId,
			placeName: place.label,
			lat: place.lat,
			lng: place.lng,
			startsAt: venueTime.startsAt,
			inviteeIds: invitees.map(({ id }) => id),
		};
		return meetupId ? httpClient.put(`/meetups/${meetupId}`, body) : createMeetup(body);
	});
};

export const useMeetupResponseMutation = (meetupId) =>
	useMeetupMutation((response) =>
		httpClient.put(`/meetups/${meetupId}/response`, { response }),
	);

export const useCancelMeetupMutation = (meetupId) =>
	useMeetupMutation(() => httpClient.post(`/meetups/${meetupId}/cancel`));
