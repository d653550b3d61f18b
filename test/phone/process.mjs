/** One process of the app: its release bundle, running on fake native modules. */
import { createCoreModules } from './coreModules.mjs';
import { createFabric, WINDOW } from './fabric.mjs';
import { createJsiGlobals } from './jsiGlobals.mjs';
import { createLibraryModules, INSETS } from './libraryModules.mjs';
import { createRuntime, loadBundle } from './runtime.mjs';
import { createStub } from './stub.mjs';

const ERROR_LOG_LEVEL = 3;

/** Every legacy view manager exists, and has no props of its own. */
function createLegacyViewManagerGlobals() {
  const createConfig = () => ({ NativeProps: {} });
  const getConstant = (constants, name) =>
    /^[a-z]|ViewManager/.test(name) ? constants[name] : createConfig();
  return {
    RN$LegacyInterop_UIManager_getConstants: () =>
      new Proxy({}, { get: getConstant }),
    RN$LegacyInterop_UIManager_getConstantsForViewManager: createConfig,
    RN$LegacyInterop_UIManager_getDefaultEventTypes: () => ({}),
  };
}

/** A module that the bundle requires and no fake lists exists, and its methods do nothing. */
function createNativeModules(host) {
  const { requiredModuleNames } = loadBundle(host.platform);
  const fakes = { ...createCoreModules(host), ...createLibraryModules(host) };
  const createModule = name =>
    createStub({ getConstants: () => ({}), ...fakes[name] }, () => {
      if (!fakes[name]) {
        host.device.record('callWithoutFake', name);
      }
    });
  return Object.fromEntries(
    [...requiredModuleNames, ...Object.keys(fakes)].map(name => [
      name,
      createModule(name),
    ]),
  );
}

export function startProcess({ platform, api, device, onError }) {
  const runtime = createRuntime(device.clock, onError);
  const callableModules = {};
  const callModule = (name, method, ...values) =>
    callableModules[name]()[method](...values);
  const emit = (...values) =>
    callModule('RCTDeviceEventEmitter', 'emit', ...values);
  const fabric = createFabric({
    onError,
    onMount(node) {
      device.record('mount', node.name);
      if (node.name === 'RNCSafeAreaProvider') {
        fabric.emitEvent(node, 'InsetsChange', {
          insets: INSETS,
          frame: { x: 0, y: 0, ...WINDOW },
        });
      } else if (node.name === 'RNMapsMapView') {
        fabric.emitEvent(node, 'MapReady');
      }
    },
  });
  const host = { platform, api, device, onError, runtime, fabric, emit };
  const nativeModules = createNativeModules(host);
  Object.assign(runtime.global, createJsiGlobals(host), {
    RN$Bridgeless: true,
    RN$registerCallableModule(name, createModule) {
      callableModules[name] = createModule;
    },
    ...createLegacyViewManagerGlobals(),
    __nativeComponentRegistry__hasComponent: () => true,
    nativeFabricUIManager: fabric.uiManager,
    nativeModuleProxy: nativeModules,
    nativeLoggingHook: (message, level) =>
      level >= ERROR_LOG_LEVEL && onError(message),
  });
  loadBundle(platform).script.runInContext(runtime.global);
  // Errors that a boundary catches arrive here too. The logging hook would lose their stacks.
  runtime.global.console.error = (...values) =>
    onError(values.map(value => value?.stack ?? value).join(' '));
  return { runtime, fabric, emit, callModule };
}
