import { act, screen, userEvent } from '@testing-library/react-native';

import { FLORENCE } from '../../../../../test/factories';
import { renderScreen } from '../../../../../test/render';
import { setMapViewport, useMapStore } from '../../../../stores/map';
import { MeetupLayer } from './MeetupLayer';

beforeEach(() => jest.useFakeTimers());

const BOUNDS = { west: 11, south: 43, east: 12, north: 44 };

function renderLayer(lngOffsets: number[]) {
  const markers = lngOffsets.map((offset, index) => ({
    meetupId: `meetup-${index}`,
    title: `Walk ${index}`,
    lat: FLORENCE.lat,
    lng: FLORENCE.lng + offset,
    meetupCount: 1,
  }));
  const result = renderScreen(<MeetupLayer />, {
    responses: { 'GET /meetups/markers': markers },
  });
  act(() =>
    setMapViewport({ camera: { ...FLORENCE, zoom: 14 }, bounds: BOUNDS }),
  );
  return result;
}

test('ten markers pulse at most', async () => {
  const { native } = renderLayer([...Array(12).keys()]);
  await screen.findByLabelText('Meetup: Walk 11');

  const pulsingLabels = jest
    .mocked(native.map.Marker as jest.Mock)
    .mock.calls.filter(([props]) => props.isPulsing)
    .map(([props]) => props.label);

  expect(new Set(pulsingLabels).size).toBe(10);
});

test('overlapping markers merge, and a press opens the panel', async () => {
  renderLayer([0, 0.0001]);

  await userEvent.press(
    await screen.findByLabelText('2 meetups, including Walk 0'),
  );

  expect(useMapStore.getState().mode.type).toBe('meetups');
});
