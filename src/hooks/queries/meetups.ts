import { keepPreviousData } from '@tanstack/react-query';

import type { ErrorCode } from '../../api/errors';
import {
  cancelMeetup,
  createMeetup,
  getMeetup,
  getPlaceTime,
  inviteToMeetup,
  joinMeetup,
  leaveMeetup,
  listMeetupAttendees,
  listMeetupInvitees,
  listMeetupMarkers,
  listNearbyMeetups,
  listPlaceMeetups,
  listSharedListMeetups,
  removeMeetupAttendee,
  updateMeetup,
  withdrawMeetupInvitation,
  type MeetupCreation,
  type MeetupUpdate,
} from '../../api/generated';
import {
  definePagedQuery,
  defineQuery,
  DETAIL,
  VIEWPORT_GC_TIME_MS,
} from '../../data/resources';
import type { Bounds, Position } from '../../utils/geo';
import { getId, usePagedResource, useResource } from '../useResource';
import { useResourceMutation } from '../useResourceMutation';
import type { PlaceFilter } from './mapMarkers';

/** The form shows these errors next to the start time field. */
export const START_ERROR_CODES: ErrorCode[] = [
  'meetup_start_past',
  'meetup_start_too_far',
];

/** Attendees and invitees are also sent its changes. */
export const meetupQuery = (meetupId: string) =>
  defineQuery({
    type: 'meetup',
    id: meetupId,
    name: DETAIL,
    refresh: 'poll',
    isStored: true,
    request: signal => getMeetup({ path: { meetup_id: meetupId }, signal }),
  });

export const meetupAttendeesQuery = (meetupId: string) =>
  definePagedQuery({
    type: 'meetup',
    id: meetupId,
    name: 'attendees',
    refresh: 'poll',
    isStored: true,
    request: (cursor, signal) =>
      listMeetupAttendees({
        path: { meetup_id: meetupId },
        query: { cursor },
        signal,
      }),
  });

export const PLACE_MEETUPS = 'ofPlace';
export const LIST_MEETUPS = 'ofList';

export const placeMeetupsQuery = (placeId: string) =>
  definePagedQuery({
    type: 'meetup',
    name: PLACE_MEETUPS,
    parameters: placeId,
    refresh: 'poll',
    isStored: true,
    request: (cursor, signal) =>
      listPlaceMeetups({
        path: { place_id: placeId },
        query: { cursor },
        signal,
      }),
  });

export const listMeetupsQuery = (listId: string) =>
  definePagedQuery({
    type: 'meetup',
    name: LIST_MEETUPS,
    parameters: listId,
    refresh: 'poll',
    isStored: true,
    request: (cursor, signal) =>
      listSharedListMeetups({
        path: { list_id: listId },
        query: { cursor },
        signal,
      }),
  });

export function useNearbyMeetups(center: Position) {
  return usePagedResource(
    {
      ...definePagedQuery({
        type: 'meetup',
        name: 'nearby',
        parameters: center,
        refresh: 'poll',
        request: (cursor, signal) =>
          listNearbyMeetups({ query: { ...center, cursor }, signal }),
      }),
      placeholderData: keepPreviousData,
    },
    getId,
  );
}

export function useMeetupMarkers(bounds?: Bounds, filter?: PlaceFilter) {
  const query = bounds && { ...bounds, ...filter };
  return useResource({
    ...defineQuery({
      type: 'meetup',
      name: 'markers',
      parameters: query,
      refresh: 'poll',
      gcTimeMs: VIEWPORT_GC_TIME_MS,
      request: signal => listMeetupMarkers({ query: query!, signal }),
    }),
    enabled: !!bounds,
    placeholderData: bounds && keepPreviousData,
  });
}

export function useMeetup(meetupId: string) {
  return useResource(meetupQuery(meetupId));
}

export function useMeetupAttendees(meetupId: string) {
  return usePagedResource(meetupAttendeesQuery(meetupId), getId);
}

export function usePlaceMeetups(placeId: string) {
  return usePagedResource(placeMeetupsQuery(placeId), getId);
}

export function useListMeetups(listId: string) {
  return usePagedResource(listMeetupsQuery(listId), getId);
}

/** For the host: the invitees who do not attend. */
export function useMeetupInvitees(meetupId: string) {
  const path = { meetup_id: meetupId };
  return usePagedResource(
    definePagedQuery({
      type: 'meetup',
      id: meetupId,
      name: 'invitees',
      refresh: 'event',
      request: (cursor, signal) =>
        listMeetupInvitees({ path, query: { cursor }, signal }),
    }),
    getId,
  );
}

export function usePlaceTime(placeId: string) {
  return useResource(
    defineQuery({
      type: 'place',
      id: placeId,
      name: 'time',
      refresh: 'manual',
      gcTimeMs: 0,
      request: signal => getPlaceTime({ path: { place_id: placeId }, signal }),
    }),
  );
}

function useMeetupMutation<Variables, Data>(
  request: (variables: Variables) => Promise<{ data: Data }>,
  getMeetupId: (variables: Variables) => string | undefined,
  onSuccess?: () => void,
) {
  return useResourceMutation({
    request,
    onSuccess,
    changes: variables => [
      { type: 'meetup', id: getMeetupId(variables) },
      { type: 'chat' },
    ],
    handledErrors: [...START_ERROR_CODES, 'meetup_end_past'],
  });
}

export function useCreateMeetup() {
  return useMeetupMutation(
    (body: MeetupCreation) => createMeetup({ body }),
    body => body.id,
  );
}

export function useUpdateMeetup(meetupId: string) {
  return useMeetupMutation(
    (body: MeetupUpdate) =>
      updateMeetup({ path: { meetup_id: meetupId }, body }),
    () => meetupId,
  );
}

export function useCancelMeetup() {
  return useMeetupMutation(
    (meetupId: string) => cancelMeetup({ path: { meetup_id: meetupId } }),
    meetupId => meetupId,
  );
}

export function useJoinMeetup() {
  return useMeetupMutation(
    (meetupId: string) => joinMeetup({ path: { meetup_id: meetupId } }),
    meetupId => meetupId,
  );
}

/** Also declines an invitation. `onLeft` runs even if the lost access has unmounted the caller. */
export function useLeaveMeetup(onLeft?: () => void) {
  return useMeetupMutation(
    (meetupId: string) => leaveMeetup({ path: { meetup_id: meetupId } }),
    meetupId => meetupId,
    onLeft,
  );
}

export function useRemoveAttendee(meetupId: string) {
  return useMeetupMutation(
    (userId: string) =>
      removeMeetupAttendee({ path: { meetup_id: meetupId, user_id: userId } }),
    () => meetupId,
  );
}

export function useInviteToMeetup(meetupId: string) {
  return useMeetupMutation(
    (userIds: string[]) =>
      inviteToMeetup({ path: { meetup_id: meetupId }, body: { userIds } }),
    () => meetupId,
  );
}

export function useWithdrawInvitation(meetupId: string) {
  return useMeetupMutation(
    (userId: string) =>
      withdrawMeetupInvitation({
        path: { meetup_id: meetupId, user_id: userId },
      }),
    () => meetupId,
  );
}
