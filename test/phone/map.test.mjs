import assert from 'node:assert/strict';

import { testPhone } from './phone.mjs';
import { buildId } from './samples.mjs';

const ANDROID = { platforms: ['android'] };
const MAP_NAME = 'RNMapsMapView';

const getMap = phone => phone.listNodes(MAP_NAME)[0];

testPhone('a sheet opens and closes over the same native map', async phone => {
  await phone.signIn();
  const { tag } = getMap(phone);

  await phone.openRoute('PlaceDetail', { placeId: buildId(1) });
  await phone.goBack();

  assert.equal(getMap(phone).tag, tag);
});

testPhone(
  'the map is unmounted under an opaque screen, and returns at its camera',
  async phone => {
    await phone.signIn();
    const region = {
      latitude: 48,
      longitude: 2,
      latitudeDelta: 0.01,
      longitudeDelta: 0.01,
    };
    await phone.emitViewEvent(getMap(phone), 'RegionChangeComplete', {
      region,
      isGesture: true,
    });

    await phone.openRoute('Settings');
    assert.equal(phone.listNodes(MAP_NAME).length, 0);
    await phone.goBack();

    const { latitude, longitude } = getMap(phone).props.initialRegion;
    assert.deepEqual(
      [latitude.toFixed(5), longitude.toFixed(5)],
      ['48.00000', '2.00000'],
    );
  },
  ANDROID,
);

testPhone(
  'another tab leaves the map in a plain view, which Android does not detach',
  async phone => {
    await phone.signIn();
    const { tag } = getMap(phone);

    await phone.emit('url', { url: 'hereabouts://discover' });

    assert.equal(getMap(phone).tag, tag);
    assert.equal(phone.listNodes('RNSScreenContainer').length, 0);
  },
  ANDROID,
);

testPhone(
  'markers load after a move that the native map does not report',
  async phone => {
    await phone.signIn();

    assert.ok(phone.listCommands('animateToRegion').length > 0);
    const { searchParams } = phone.api.listRequests('list_map_markers').at(-1);
    assert.ok(
      searchParams.get('north') - searchParams.get('south') < 1,
      `${searchParams}`,
    );
    assert.ok(phone.listNodes('RNMapsMarker').length > 1);
  },
);

testPhone('the provider’s logo is inset above the cards', async phone => {
  await phone.signIn();

  const { mapPadding, appleLogoInsets } = getMap(phone).props;
  assert.ok((mapPadding ?? appleLogoInsets).bottom > 60);
});

testPhone(
  'the area overlay is a new native polygon after a pan',
  async phone => {
    await phone.signIn();
    await phone.press('Area mode');
    const listPolygons = () =>
      phone.listNodes(
        phone.platform === 'ios' ? 'RNMapsPolygon' : 'RNMapsGooglePolygon',
      );
    const [overlay] = listPolygons();

    await phone.emitViewEvent(getMap(phone), 'RegionChangeComplete', {
      region: {
        latitude: 48,
        longitude: 2,
        latitudeDelta: 0.01,
        longitudeDelta: 0.01,
      },
      isGesture: true,
    });

    assert.notEqual(listPolygons()[0].tag, overlay.tag);
  },
);
