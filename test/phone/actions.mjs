/** Takes a photo and fills in the form of a new place, without submitting it. */
export async function fillPlaceForm(phone) {
  await phone.openRoute('CreatePlace');
  await phone.press('Take photo');
  await phone.fill('Name this place', 'Bench');
  await phone.press('Cafe');
}

/** Creates the account's first place, which asks whether it is the user's home. */
export async function createPlace(phone) {
  await fillPlaceForm(phone);
  await phone.press(/^Drop it/);
  await phone.press('No, drop it');
}

/** The paths of the captured and picked photos that are still on the phone. */
export function listPhotoPaths(phone) {
  return [...phone.device.files]
    .filter(([, file]) => file.isPhoto)
    .map(([path]) => path);
}
