import { expect, type APIRequestContext } from '@playwright/test';
import { addHours } from 'date-fns';
import { randomUUID } from 'node:crypto';

import type {
  Account,
  MeetupCreation,
  MeetupDetail,
  MessageCreation,
  PlaceCreation,
  PlaceDetail,
} from '../../src/api/generated';
import type { Position } from '../../src/utils/geo';

export const FLORENCE = { lat: 43.7696, lng: 11.2558 };

const METERS_PER_DEGREE = 111_195.08;

export function offsetPosition(
  origin: Position,
  { northM = 0, eastM = 0 },
): Position {
  return {
    lat: origin.lat + northM / METERS_PER_DEGREE,
    lng:
      origin.lng +
      eastM / (METERS_PER_DEGREE * Math.cos((origin.lat * Math.PI) / 180)),
  };
}

/** A signed-in user who calls the real API, to arrange a test's data. */
export class ApiUser {
  constructor(
    private readonly request: APIRequestContext,
    readonly token: string,
    readonly account: Account,
  ) {}

  /** Creates the account, already onboarded, if it does not exist. */
  static async signIn(
    request: APIRequestContext,
    username: string,
  ): Promise<ApiUser> {
    const response = await request.post('/api/dev/sessions', {
      data: { username },
    });
    const { token, user } = await response.json();
    return new ApiUser(request, token, user);
  }

  get id() {
    return this.account.id;
  }

  private async fetch(
    path: string,
    options: Parameters<APIRequestContext['fetch']>[1],
  ) {
    const headers = { Authorization: `Bearer ${this.token}` };
    const response = await this.request.fetch(`/api${path}`, {
      ...options,
      headers,
    });
    await expect(response).toBeOK();
    return response.status() === 204 ? undefined : response.json();
  }

  send(method: string, path: string, data?: object) {
    return this.fetch(path, { method, data });
  }

  async createFriendship(other: ApiUser): Promise<void> {
    await this.send('PUT', `/users/${other.id}/follow`);
    await other.send('PUT', `/users/${this.id}/follow`);
  }

  createMessage(
    chatId: string,
    content: Omit<MessageCreation, 'clientMessageId'>,
  ) {
    const body = { clientMessageId: randomUUID(), ...content };
    return this.send('POST', `/chats/${chatId}/messages`, body);
  }

  /** A JPEG whose EXIF holds `position` and the server's time. */
  async createJpeg({ lat, lng }: Position) {
    const response = await this.request.get('/api/dev/jpeg', {
      params: { lat, lng },
    });
    const file = {
      name: 'photo.jpg',
      mimeType: 'image/jpeg',
      buffer: await response.body(),
    };
    return { file, capturedAt: response.headers()['x-captured-at'] };
  }

  async uploadPhoto(
    { lat, lng }: Position,
    purpose = 'public',
  ): Promise<string> {
    const jpeg = await this.createJpeg({ lat, lng });
    const multipart = {
      id: randomUUID(),
      purpose,
      lat,
      lng,
      accuracyM: 8,
      ...jpeg,
    };
    return (await this.fetch('/photos', { method: 'POST', multipart }))
      .photoKey;
  }

  /** A live check-in with a photo, from the place's own position. */
  async createCheckin(
    { id, lat, lng }: Position & { id: string },
    { isSharedWithFriends = false } = {},
  ): Promise<void> {
    const photoKey = await this.uploadPhoto({ lat, lng });
    const fix = { lat, lng, accuracyM: 8 };
    const body = { ...fix, source: 'live', photoKey, isSharedWithFriends };
    await this.send('POST', `/places/${id}/checkins`, body);
  }

  async createPlace(fields: Partial<PlaceCreation> = {}): Promise<PlaceDetail> {
    const place = {
      ...FLORENCE,
      id: randomUUID(),
      title: 'River bridge',
      category: 'viewpoint',
      visibility: 'public',
      ...fields,
    };
    const photoKey = await this.uploadPhoto(place, place.visibility);
    return this.send('POST', '/places', { ...place, photoKey });
  }

  /** Starts in three hours, at a new place unless `fields` names one. */
  async createMeetup(
    fields: Partial<MeetupCreation> = {},
  ): Promise<MeetupDetail> {
    return this.send('POST', '/meetups', {
      title: 'Photo walk',
      startsAt: addHours(Date.now(), 3),
      placeId: fields.placeId ?? (await this.createPlace()).id,
      ...fields,
    });
  }
}
