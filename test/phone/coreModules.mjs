/** Fakes of React Native's own native modules. */
import { WINDOW } from './fabric.mjs';
import { createConstantsModule } from './stub.mjs';

const METRICS = { ...WINDOW, scale: 3, fontScale: 1 };

function createNetworking({ platform, api, device, emit }) {
  let lastRequestId = 0;

  function sendRequest(requestId, method, url, headers, data) {
    const missingPart = data.formData?.find(
      ({ uri }) => uri && !device.hasFile(uri),
    );
    const response = missingPart
      ? null
      : api.respond({
          method,
          url,
          headers,
          body: data.string && JSON.parse(data.string),
          parts: data.formData?.map(part => ({
            ...part,
            file: device.readFile(part.uri ?? ''),
          })),
        });
    queueMicrotask(() => {
      if (response) {
        const responseHeaders = { 'Content-Type': 'application/json' };
        emit('didReceiveNetworkResponse', [
          requestId,
          response.status,
          responseHeaders,
          url,
        ]);
        emit('didReceiveNetworkData', [requestId, response.text]);
      }
      emit('didCompleteNetworkResponse', [
        requestId,
        response ? '' : 'Unreachable',
        false,
      ]);
    });
  }

  return {
    sendRequest:
      platform === 'android'
        ? (method, url, requestId, headers, data) =>
            sendRequest(
              requestId,
              method,
              url,
              Object.fromEntries(headers),
              data,
            )
        : ({ method, url, headers, data }, onRequestId) => {
            onRequestId(++lastRequestId);
            sendRequest(lastRequestId, method, url, headers, data);
          },
  };
}

function createWebSocket({ api, device, emit }) {
  const emitLater = (name, event) => queueMicrotask(() => emit(name, event));
  return {
    connect(_url, _protocols, _options, id) {
      emitLater(api.isReachable ? 'websocketOpen' : 'websocketFailed', { id });
    },
    send(text, id) {
      device.sendSocketEvent = event =>
        emitLater('websocketMessage', {
          id,
          type: 'text',
          data: JSON.stringify(event),
        });
      const replyType = { auth: 'auth:ok', ping: 'pong' }[
        JSON.parse(text).type
      ];
      if (replyType) {
        device.sendSocketEvent({ type: replyType });
      }
    },
    close: (code, reason, id) =>
      emitLater('websocketClosed', { id, code, reason }),
  };
}

export function createCoreModules(host) {
  const { platform, device, fabric, runtime, onError } = host;
  const linking = {
    getInitialURL: async () => device.launchUrl,
    openURL: async url => device.record('openUrl', url),
  };
  const isFalse = callback => callback(false);
  return {
    AccessibilityInfo: {
      isReduceMotionEnabled: isFalse,
      isTouchExplorationEnabled: isFalse,
    },
    AccessibilityManager: {
      getCurrentReduceMotionState: isFalse,
      getCurrentVoiceOverState: isFalse,
    },
    Appearance: { getColorScheme: () => 'light' },
    AppState: {
      getConstants: () => ({ initialAppState: device.appState }),
      getCurrentAppState: callback => callback({ app_state: device.appState }),
    },
    BlobModule: createConstantsModule({ BLOB_URI_SCHEME: 'blob' }),
    DeviceEventManager: {
      invokeDefaultBackPressHandler: () => device.record('exit'),
    },
    DeviceInfo: createConstantsModule({
      Dimensions: { window: METRICS, screen: METRICS },
      isEdgeToEdge: true,
    }),
    ExceptionsManager: {
      reportException: ({ message, extraData, componentStack }) =>
        onError(`${extraData?.rawStack ?? message}${componentStack ?? ''}`),
    },
    HeadlessJsTaskSupport: {},
    I18nManager: createConstantsModule({
      isRTL: false,
      localeIdentifier: 'en_GB',
    }),
    [platform === 'ios' ? 'LinkingManager' : 'IntentAndroid']: linking,
    KeyboardObserver: {},
    [platform === 'ios' ? 'NativeAnimatedTurboModule' : 'NativeAnimatedModule']:
      {},
    NativeDOMCxx: fabric.domModule,
    NativeIdleCallbacksCxx: {
      requestIdleCallback: callback =>
        runtime.global.setTimeout(callback, 0, { timeRemaining: () => 50 }),
      cancelIdleCallback: runtime.global.clearTimeout,
    },
    NativeMicrotasksCxx: {
      queueMicrotask: callback =>
        Promise.resolve().then(callback).catch(onError),
    },
    // Each flag has its default value.
    NativeReactNativeFeatureFlagsCxx: {},
    Networking: createNetworking(host),
    PlatformConstants: createConstantsModule({
      reactNativeVersion: { major: 0, minor: 86, patch: 3 },
      Version: 35,
      osVersion: '18.0',
      interfaceIdiom: 'phone',
    }),
    SourceCode: createConstantsModule({
      scriptURL: 'file:///app/index.bundle',
    }),
    StatusBarManager: createConstantsModule({
      HEIGHT: 47,
      DEFAULT_BACKGROUND_COLOR: 0,
    }),
    WebSocketModule: createWebSocket(host),
  };
}
