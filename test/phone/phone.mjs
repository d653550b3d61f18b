/** A simulated phone that runs a release bundle, and the actions of its user and its system. */
import assert from 'node:assert/strict';
import { describe, test } from 'node:test';

import { PLATFORMS } from '../../scripts/phone-bundle.mjs';
import { createApi } from './api.mjs';
import { createCoreModules } from './coreModules.mjs';
import { createFabric, listDescendants, readText, WINDOW } from './fabric.mjs';
import { createJsiGlobals } from './jsiGlobals.mjs';
import { createLibraryModules, INSETS } from './libraryModules.mjs';
import { createRuntime, loadBundle, symbolicateStack } from './runtime.mjs';
import { START_TIME_MS } from './samples.mjs';
import { createStub } from './stub.mjs';

const SETTLE_MS = 1_500;
const ERROR_LOG_LEVEL = 3;
const MAX_STACK_LINE_COUNT = 14;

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

/** The state that persists across restarts of the app's process. */
function createDevice() {
  const files = new Map();
  const outputs = [];
  const convertUri = uri => uri.replace(/^file:\/\//, '');
  let fileCount = 0;
  return {
    clock: { nowMs: START_TIME_MS },
    files,
    storage: new Map(),
    network: { type: 'wifi', isConnected: true },
    hasFile: uri => files.has(convertUri(uri)),
    readFile: uri => files.get(convertUri(uri)),
    /** Writes `file` to the system's temporary directory, and returns its path. */
    createFile(file) {
      files.set(`/tmp/${++fileCount}`, file);
      return `/tmp/${fileCount}`;
    },
    record(kind, value) {
      outputs.push({ kind, value });
    },
    /** What the app has handed to the native modules that record `kind`. */
    listOutputs: kind =>
      outputs.filter(output => output.kind === kind).map(({ value }) => value),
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

function startProcess({ platform, api, device, onError }) {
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

function createPhone(platform, { isSparse }) {
  const errors = new Set();
  const onError = error => errors.add(error?.stack ?? String(error));
  const device = createDevice();
  const api = createApi({ isSparse, onError });
  let app;

  const getLabel = node => node.props.accessibilityLabel ?? readText(node);
  const isHidden = ({ props }) =>
    props.accessibilityElementsHidden ||
    props.importantForAccessibility === 'no-hide-descendants' ||
    props.display === 'none';
  const listVisibleNodes = node =>
    node.children
      .filter(child => !isHidden(child))
      .flatMap(child => [child, ...listVisibleNodes(child)]);

  function findLabelledNode(label, isCandidate) {
    const nodes = listVisibleNodes(app.fabric.root).filter(isCandidate);
    const node = nodes.findLast(candidate =>
      label instanceof RegExp
        ? label.test(getLabel(candidate))
        : getLabel(candidate) === label,
    );
    assert.ok(
      node,
      `${phone.getRoute().name} has no enabled ${label}, only: ${nodes.map(getLabel).join(' | ')}`,
    );
    return node;
  }

  /** The first value that `select` finds in the props of the components around the first screen. */
  function findInProps(select) {
    let { fiber } = phone.listNodes('RNSScreen')[0];
    while (!select(fiber.memoizedProps ?? {})) {
      fiber = fiber.return;
    }
    return select(fiber.memoizedProps);
  }

  /** Runs `action` and what follows from it, and throws the first error of the app. */
  async function perform(description, action, durationMs = SETTLE_MS) {
    const onRejection = reason => onError(reason);
    const listeners = process.listeners('unhandledRejection');
    process
      .removeAllListeners('unhandledRejection')
      .on('unhandledRejection', onRejection);
    try {
      action();
      await app.runtime.advance(durationMs);
    } catch (error) {
      onError(error);
    } finally {
      process.off('unhandledRejection', onRejection);
      listeners.forEach(listener => process.on('unhandledRejection', listener));
    }
    const [firstError] = errors;
    errors.clear();
    if (firstError) {
      const lines = symbolicateStack(platform, firstError).split('\n');
      const moduleNames = [...new Set(device.listOutputs('callWithoutFake'))];
      const error = new Error(`${platform}, ${description}`);
      error.stack = [
        error.message,
        ...lines.slice(0, MAX_STACK_LINE_COUNT),
        ...moduleNames.map(
          name =>
            `Note: ${name} has no fake in test/phone/libraryModules.mjs, so its methods returned undefined`,
        ),
      ].join('\n');
      throw error;
    }
  }

  const phone = {
    platform,
    api,
    device,
    perform,
    wait: durationMs =>
      perform(`waiting ${durationMs} ms`, () => {}, durationMs),
    emit: (name, event) =>
      perform(`on the event ${name}`, () => app.emit(name, event)),

    /** Kills the app's process, if any, and starts a new one. */
    launch: ({
      url = null,
      notification = null,
      appState = 'active',
      isHeadless = false,
    } = {}) =>
      perform('at launch', () => {
        Object.assign(device, {
          appState,
          launchUrl: url,
          launchNotification: notification,
          isWatchingLocation: false,
        });
        app = startProcess({ platform, api, device, onError });
        if (!isHeadless) {
          phone.openWindow();
        }
      }),
    openWindow: () =>
      app.runtime.global.RN$AppRegistry.runApplication('Hereabouts', {
        rootTag: 1,
        initialProps: {},
        fabric: true,
      }),
    startHeadlessTask: (name, event) =>
      perform(`in the headless task ${name}`, () =>
        app.callModule('AppRegistry', 'startHeadlessTask', 1, name, event),
      ),
    setAppState(appState) {
      device.appState = appState;
      app.runtime.areTimersPaused =
        platform === 'android' && appState === 'background';
      return phone.emit('appStateDidChange', { app_state: appState });
    },
    setNetwork(network) {
      device.network = { type: 'wifi', ...network };
      api.isReachable = network.isConnected;
      return phone.emit('netInfo.networkStatusDidChange', device.network);
    },

    listNodes: name =>
      listDescendants(app.fabric.root).filter(node => node.name === name),
    listCommands: name =>
      app.fabric.commands.filter(command => command.name === name),
    readText: () =>
      listVisibleNodes(app.fabric.root)
        .filter(({ name }) => name === 'RCTText')
        .map(readText)
        .join('\n'),
    emitViewEvent: (node, type, payload) =>
      perform(`on ${type} of ${node.name}`, () =>
        app.fabric.emitEvent(node, type, payload),
      ),
    press: label =>
      perform(`pressing ${label}`, () => {
        const node = findLabelledNode(
          label,
          ({ props }) =>
            props.accessible && !props.accessibilityState?.disabled,
        );
        const touch = {
          identifier: 0,
          target: node.tag,
          pageX: 1,
          pageY: 1,
          timestamp: device.clock.nowMs,
        };
        app.fabric.emitEvent(node, 'TouchStart', {
          ...touch,
          touches: [touch],
          changedTouches: [touch],
        });
        app.fabric.emitEvent(node, 'TouchEnd', {
          ...touch,
          touches: [],
          changedTouches: [touch],
        });
      }),
    fill: (label, text) =>
      perform(`filling ${label}`, () => {
        const node = findLabelledNode(label, ({ name }) =>
          name.includes('TextInput'),
        );
        app.fabric.emitEvent(node, 'Change', { text, eventCount: 1 });
      }),

    getNavigation: () => findInProps(props => props.navigation),
    getLinking: () => findInProps(props => props.linking),
    getRoute: () => phone.getNavigation().getState().routes.at(-1),
    openRoute: (name, params) =>
      perform(
        `opening ${name} with ${JSON.stringify(params)?.slice(0, 120)}`,
        () =>
          phone
            .getNavigation()
            .dispatch({ type: 'PUSH', payload: { name, params } }),
      ),
    goBack: () =>
      perform(`leaving ${phone.getRoute().name}`, () =>
        phone.getNavigation().dispatch({ type: 'POP', payload: { count: 1 } }),
      ),

    /** Launches the app signed out, and signs in as `api.account`. */
    async signIn() {
      api.overrides.verify_code = sample => ({ ...sample, user: api.account });
      await phone.launch();
      await phone.fill('Your email', 'ada@example.com');
      await phone.press('Send me a code');
      await phone.fill('6-digit code', '123456');
    },
  };
  return phone;
}

/** Runs `run` with a new phone on each of `platforms`. */
export function testPhone(
  name,
  run,
  { platforms = PLATFORMS, isSparse = false } = {},
) {
  describe(name, () => {
    for (const platform of platforms) {
      test(platform, () => run(createPhone(platform, { isSparse })));
    }
  });
}
