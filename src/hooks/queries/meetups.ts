import {
  keepPreviousData,
  skipToken,
  useMutation,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';

import type { ErrorCode } from '../../api/errors';
import {
  cancelMeetup,
  createMeetup,
  getMeetup,
  getPlaceTime,
  joinMeetup,
  leaveMeetup,
  listMeetupAttendees,
  listMeetupMarkers,
  listNearbyMeetups,
  removeMeetupAttendee,
  updateMeetup,
  type MeetupCreation,
  type MeetupUpdate,
} from '../../api/generated';
import { readData } from '../../api/httpClient';
import type { Bounds, Position } from '../../utils/geo';
import { chatKeys } from './chats';
import { usePagedQuery } from './paging';
import { useRefetchOnFocus } from './refetchOnFocus';

/** Removes the marker of a meetup that ends while the map is still. */
const MARKER_REFRESH_INTERVAL_MS = 60_000;

/** The form shows these beside the start. */
export const START_ERROR_CODES: ErrorCode[] = [
  'meetup_start_past',
  'meetup_start_too_far',
];

const meetupKeys = {
  all: ['meetups'],
  nearby: (center: Position) => ['meetups', 'nearby', center],
  markers: (bounds?: Bounds) => ['meetups', 'markers', bounds],
  detail: (meetupId: string) => ['meetups', meetupId, 'detail'],
  attendees: (meetupId: string) => ['meetups', meetupId, 'attendees'],
};

export function useNearbyMeetups(center: Position) {
  return usePagedQuery({
    queryKey: meetupKeys.nearby(center),
    fetchPage: (cursor, signal) =>
      listNearbyMeetups({ query: { ...center, cursor }, signal }),
    keepsPreviousData: true,
    refetchesOnFocus: true,
  });
}

export function useMeetupMarkers(bounds?: Bounds) {
  return useQuery({
    queryKey: meetupKeys.markers(bounds),
    queryFn: bounds
      ? ({ signal }) => readData(listMeetupMarkers({ query: bounds, signal }))
      : skipToken,
    placeholderData: bounds && keepPreviousData,
    refetchInterval: MARKER_REFRESH_INTERVAL_MS,
    gcTime: MARKER_REFRESH_INTERVAL_MS,
  });
}

export function useMeetup(meetupId: string) {
  return useQuery({
    queryKey: meetupKeys.detail(meetupId),
    queryFn: ({ signal }) =>
      readData(getMeetup({ path: { meetup_id: meetupId }, signal })),
    ...useRefetchOnFocus(),
  });
}

export function useMeetupAttendees(meetupId: string) {
  const path = { meetup_id: meetupId };
  return usePagedQuery({
    queryKey: meetupKeys.attendees(meetupId),
    fetchPage: (cursor, signal) =>
      listMeetupAttendees({ path, query: { cursor }, signal }),
    refetchesOnFocus: true,
  });
}

export function usePlaceTime(placeId: string) {
  return useQuery({
    queryKey: ['placeTime', placeId],
    queryFn: ({ signal }) =>
      readData(getPlaceTime({ path: { place_id: placeId }, signal })),
    gcTime: 0,
  });
}

/** Also refreshes after a failure, which usually means that the meetup has changed. */
function useMeetupMutation<Variables, Result>(
  sendRequest: (variables: Variables) => Promise<{ data: Result }>,
) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (variables: Variables) => readData(sendRequest(variables)),
    onSettled: () => {
      queryClient.invalidateQueries({ queryKey: meetupKeys.all });
      queryClient.invalidateQueries({ queryKey: chatKeys.overview });
    },
    meta: { handledErrors: START_ERROR_CODES },
  });
}

export function useCreateMeetup() {
  return useMeetupMutation((body: MeetupCreation) => createMeetup({ body }));
}

export function useUpdateMeetup(meetupId: string) {
  return useMeetupMutation((body: MeetupUpdate) =>
    updateMeetup({ path: { meetup_id: meetupId }, body }),
  );
}

export function useCancelMeetup() {
  return useMeetupMutation((meetupId: string) =>
    cancelMeetup({ path: { meetup_id: meetupId } }),
  );
}

export function useJoinMeetup() {
  return useMeetupMutation((meetupId: string) =>
    joinMeetup({ path: { meetup_id: meetupId } }),
  );
}

export function useLeaveMeetup() {
  return useMeetupMutation((meetupId: string) =>
    leaveMeetup({ path: { meetup_id: meetupId } }),
  );
}

export function useRemoveAttendee(meetupId: string) {
  return useMeetupMutation((userId: string) =>
    removeMeetupAttendee({ path: { meetup_id: meetupId, user_id: userId } }),
  );
}
