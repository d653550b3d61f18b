/** Fakes of what libraries install as globals: worklets, audio, and the camera's Nitro objects. */
import { readFileSync } from 'node:fs';

import { createStub } from './stub.mjs';

const NITRO_VERSION = JSON.parse(
  readFileSync('node_modules/react-native-nitro-modules/package.json', 'utf8'),
).version;

const createObject = () => ({});
const subscription = { remove() {} };

/** A Nitro object. Its unlisted methods return a promise that is also a subscription. */
function createHybridObject(members) {
  return createStub(members, () =>
    Object.assign(Promise.resolve(), subscription),
  );
}

function createCameraFactory(device) {
  const cameras = ['back', 'front'].map(position => ({
    id: position,
    position,
    hasFlash: true,
  }));
  return createStub(
    {
      createDeviceFactory: async () =>
        createHybridObject({
          cameraDevices: cameras,
          getDefaultCamera: position =>
            cameras.find(camera => camera.position === position),
        }),
      createCameraSession: async () =>
        createHybridObject({ configure: async () => [createHybridObject({})] }),
      createOrientationManager: () =>
        createHybridObject({ currentOrientation: 'up' }),
      createPhotoOutput: ({ containerFormat }) =>
        createHybridObject({
          async capturePhotoToFile({ location }) {
            // The library rejects a plain object, and writes no GPS without a location.
            if (location && !location.isNative) {
              throw new Error('location is not an object from createLocation');
            }
            const exif = location && {
              lat: location.latitude,
              lng: location.longitude,
            };
            return {
              filePath: device.createFile({
                isPhoto: true,
                containerFormat,
                exif,
              }),
            };
          },
        }),
    },
    () => createHybridObject({}),
  );
}

export function createJsiGlobals({ device }) {
  const hybridObjects = {
    CameraFactory: createCameraFactory(device),
    LocationManagerFactory: {
      createLocation: (latitude, longitude) => ({
        isNative: true,
        latitude,
        longitude,
      }),
    },
  };
  return {
    // There is no UI runtime: worklets are serialized and never run, so nothing animates.
    __workletsModuleProxy: createStub(
      {
        synchronizableGetDirty: () => false,
        getStaticFeatureFlag: () => false,
      },
      createObject,
    ),
    __reanimatedModuleProxy: createStub({ getSettledUpdates: () => [] }),
    NitroModulesProxy: createStub({
      version: NITRO_VERSION,
      box: object => ({ unbox: () => object }),
      createHybridObject: name =>
        hybridObjects[name] ?? createStub({}, () => createHybridObject({})),
    }),
  };
}
