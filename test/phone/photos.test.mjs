import assert from 'node:assert/strict';

import { createPlace, fillPlaceForm, listPhotoPaths } from './actions.mjs';
import { testPhone } from './phone.mjs';
import { buildId, POSITION } from './samples.mjs';

function getUploadedFile(phone) {
  return phone.api
    .listRequests('upload_photo')
    .at(-1)
    .parts.find(part => part.uri).file;
}

testPhone(
  'a new place uploads a JPEG whose EXIF holds the fix',
  async phone => {
    await phone.signIn();

    await createPlace(phone);

    const { containerFormat, exif } = getUploadedFile(phone);
    assert.deepEqual(
      { containerFormat, exif },
      { containerFormat: 'jpeg', exif: POSITION },
    );
    assert.equal(phone.api.listRequests('create_place')[0].body.title, 'Bench');
    assert.deepEqual(listPhotoPaths(phone), []);
  },
);

testPhone('a retaken photo is deleted', async phone => {
  await phone.signIn();
  await fillPlaceForm(phone);

  await phone.press('Retake');
  await phone.press('Take photo');

  assert.equal(listPhotoPaths(phone).length, 1);
});

testPhone(
  'the photo of a killed process is deleted at the next launch',
  async phone => {
    await phone.signIn();
    await fillPlaceForm(phone);

    await phone.launch();

    assert.deepEqual(listPhotoPaths(phone), []);
  },
);

testPhone('the photo of an abandoned check-in is deleted', async phone => {
  await phone.signIn();
  await phone.openRoute('PlaceDetail', { placeId: buildId(0) });
  await phone.press(/^Check in/);
  await phone.press(/^Add a photo/);
  await phone.press('Take photo');

  await phone.goBack();

  assert.deepEqual(listPhotoPaths(phone), []);
});

testPhone(
  'a gallery check-in uploads the original from the picker that keeps GPS',
  async phone => {
    phone.api.overrides.get_place = sample => ({
      ...sample,
      id: buildId(9),
      galleryPhotoKey: null,
    });
    await phone.signIn();
    await phone.openRoute('PlaceDetail', { placeId: buildId(9) });
    await phone.press('Seal');

    await phone.press(/^Choose/);

    const picker = phone.platform === 'ios' ? 'imagePicker' : 'documentPicker';
    assert.equal(phone.device.listOutputs(picker).length, 1);
    assert.deepEqual(getUploadedFile(phone).exif, POSITION);
    assert.deepEqual(listPhotoPaths(phone), []);
  },
);

testPhone(
  'a profile photo is shrunk by the picker, uploaded and deleted',
  async phone => {
    await phone.signIn();
    await phone.openRoute('EditProfile');

    await phone.press(/photo$/);

    assert.equal(phone.device.listOutputs('imagePicker')[0].maxWidth, 1024);
    assert.ok(getUploadedFile(phone).isPhoto);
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
