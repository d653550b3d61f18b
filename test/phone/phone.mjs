/** A simulated phone that runs a release bundle, and the actions of its user and its system. */
import assert from 'node:assert/strict';
import { describe, test } from 'node:test';

import { PLATFORMS } from '../../scripts/phone-bundle.mjs';
import { createApi } from './api.mjs';
import { createDevice } from './device.mjs';
import { listDescendants, readText } from './fabric.mjs';
import { startProcess } from './process.mjs';
import { symbolicateStack } from './runtime.mjs';

const SETTLE_MS = 1_500;
const MAX_STACK_LINE_COUNT = 14;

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
  async function performAction(description, action, durationMs = SETTLE_MS) {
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
    performAction,
    wait: durationMs =>
      performAction(`waiting ${durationMs} ms`, () => {}, durationMs),
    emit: (name, event) =>
      performAction(`on the event ${name}`, () => app.emit(name, event)),

    /** Kills the app's process, if any, and starts a new one. */
    launch: ({
      url = null,
      notification = null,
      appState = 'active',
      isHeadless = false,
    } = {}) =>
      performAction('at launch', () => {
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
      performAction(`in the headless task ${name}`, () =>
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
      performAction(`on ${type} of ${node.name}`, () =>
        app.fabric.emitEvent(node, type, payload),
      ),
    press: label =>
      performAction(`pressing ${label}`, () => {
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
      performAction(`filling ${label}`, () => {
        const node = findLabelledNode(label, ({ name }) =>
          name.includes('TextInput'),
        );
        app.fabric.emitEvent(node, 'Change', { text, eventCount: 1 });
      }),

    getNavigation: () => findInProps(props => props.navigation),
    getLinking: () => findInProps(props => props.linking),
    getRoute: () => phone.getNavigation().getState().routes.at(-1),
    openRoute: (name, params) =>
      performAction(
        `opening ${name} with ${JSON.stringify(params)?.slice(0, 120)}`,
        () =>
          phone
            .getNavigation()
            .dispatch({ type: 'PUSH', payload: { name, params } }),
      ),
    goBack: () =>
      performAction(`leaving ${phone.getRoute().name}`, () =>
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
