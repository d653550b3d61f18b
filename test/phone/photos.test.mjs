import assert from 'node:assert/strict';

import { fillPlaceForm, listPhotoPaths } from './actions.mjs';
import { testPhone } from './phone.mjs';
import { buildId, POSITION } from './samples.mjs';

function getUploadedFile(phone) {
  return phone.api
    .listRequests('upload_photo')
    .at(-1)
    .parts.find(part => part.uri).file;
}

testPhone(
  'a dropped place uploads a JPEG whose EXIF holds the fix',
  async phone => {
    await phone.signIn();
    await fillPlaceForm(phone);

    await phone.press(/^Drop it/);

    const { containerFormat, exif } = getUploadedFile(phone);
    assert.deepEqual(
      { containerFormat, exif },
      { containerFormat: 'jpeg', exif: POSITION },
    );
    assert.equal(phone.api.listRequests('create_place')[0].body.title, 'Bench');
    assert.deepEqual(listPhotoPaths(phone), []);
  },
);

testPhone(
  'the photo of a killed process is deleted at the next launch',
  async phone => {
    await phone.signIn();
    await fillPlaceForm(phone);

    await phone.launch();

    assert.deepEqual(listPhotoPaths(phone), []);
  },
);

testPhone(
  'with approximate location and no fix, the camera asks for precise location',
  async phone => {
    phone.device.isLocationApproximate = true;
    await phone.signIn();

    await phone.openRoute('CreatePlace');

    assert.match(phone.readText(), /Turn on precise location/);
  },
);

testPhone(
  'with approximate location and no fix, a check-in asks for precise location',
  async phone => {
    phone.device.isLocationApproximate = true;
    await phone.signIn();

    await phone.openRoute('PlaceDetail', { placeId: buildId(0) });

    assert.match(phone.readText(), /Turn on precise location/);
  },
);
