/** Evaluates a release bundle in a VM context that has only Hermes's globals and a virtual clock. */
import { atob, btoa } from 'node:buffer';
import { readFileSync } from 'node:fs';
import { SourceMap } from 'node:module';
import { relative } from 'node:path';
import { setImmediate as flushMicrotasks } from 'node:timers/promises';
import { TextEncoder } from 'node:util';
import vm from 'node:vm';

import { getBundlePath } from '../../scripts/phone-bundle.mjs';

const FRAME_MS = 16;
const MAX_TIMER_COUNT_PER_ADVANCE = 20_000;
/** What V8 has and the Hermes of React Native 0.86 lacks. */
const MISSING_FROM_HERMES = [
  'Atomics',
  'SharedArrayBuffer',
  'WebAssembly',
  'console',
  'Array.fromAsync',
  'Array.prototype.toSorted',
  'Intl.DisplayNames',
  'Intl.DurationFormat',
  'Intl.ListFormat',
  'Intl.Locale',
  'Intl.PluralRules',
  'Intl.RelativeTimeFormat',
  'Intl.Segmenter',
  'Intl.supportedValuesOf',
  'Intl.DateTimeFormat.prototype.formatRange',
];

const bundles = new Map();

export function loadBundle(platform) {
  if (!bundles.has(platform)) {
    const filename = getBundlePath(platform);
    const source = readFileSync(filename, 'utf8');
    const requiredModules = source.matchAll(
      /getEnforcing\)?\(['"](\w+)['"]\)/g,
    );
    bundles.set(platform, {
      requiredModuleNames: [...requiredModules].map(([, name]) => name),
      script: new vm.Script(source, { filename }),
    });
  }
  return bundles.get(platform);
}

/** Replaces each position in the bundle with its source file and line. */
export function symbolicateStack(platform, stack) {
  const bundle = loadBundle(platform);
  bundle.sourceMap ??= new SourceMap(
    JSON.parse(readFileSync(`${getBundlePath(platform)}.map`, 'utf8')),
  );
  return stack.replace(
    /[\w/]+index\.bundle:(\d+):(\d+)/g,
    (text, line, column) => {
      const entry = bundle.sourceMap.findEntry(line - 1, column - 1);
      return entry.originalSource
        ? `${relative('.', entry.originalSource)}:${entry.originalLine + 1}`
        : text;
    },
  );
}

/** One JavaScript process. `clock.nowMs` outlives it. `onError` gets what a timer throws. */
export function createRuntime(clock, onError) {
  const timers = new Map();
  let lastTimerId = 0;

  function addTimer(callback, delayMs, callbackArguments, isRepeating) {
    timers.set(++lastTimerId, {
      run: () => callback(...callbackArguments),
      dueMs: clock.nowMs + (delayMs || 0),
      intervalMs: isRepeating ? Math.max(1, delayMs || 0) : null,
    });
    return lastTimerId;
  }
  const clearTimer = timerId => {
    timers.delete(timerId);
  };

  // A contextified global goes through an interceptor at each access, which is several times slower.
  const global = vm.createContext(vm.constants.DONT_CONTEXTIFY);
  Object.assign(global, {
    HermesInternal: {
      hasPromise: () => true,
      enablePromiseRejectionTracker() {},
    },
    TextEncoder,
    atob,
    btoa,
    nativePerformanceNow: () => clock.nowMs,
    setTimeout: (callback, delayMs, ...rest) =>
      addTimer(callback, delayMs, rest),
    setInterval: (callback, delayMs, ...rest) =>
      addTimer(callback, delayMs, rest, true),
    requestAnimationFrame: callback =>
      addTimer(callback, FRAME_MS, [clock.nowMs + FRAME_MS]),
    clearTimeout: clearTimer,
    clearInterval: clearTimer,
    cancelAnimationFrame: clearTimer,
  });
  vm.runInContext(
    `${MISSING_FROM_HERMES.map(path => `delete globalThis.${path};`).join('')}
    globalThis.Date = new Proxy(Date, {
      construct: (target, values, newTarget) =>
        Reflect.construct(target, values.length ? values : [nativePerformanceNow()], newTarget),
    });
    Date.now = () => nativePerformanceNow();`,
    global,
  );

  function findNextTimer(endMs) {
    return [...timers]
      .filter(([, timer]) => timer.dueMs <= endMs)
      .sort(([, first], [, second]) => first.dueMs - second.dueMs)[0];
  }

  const runtime = {
    global,
    /** Android runs no timer in the background, except during a headless task. */
    areTimersPaused: false,
    /** Runs the timers of the next `durationMs`, and the microtasks after each. */
    async advance(durationMs) {
      const endMs = clock.nowMs + durationMs;
      for (let count = 0; count < MAX_TIMER_COUNT_PER_ADVANCE; count++) {
        await flushMicrotasks();
        const [timerId, timer] =
          (!runtime.areTimersPaused && findNextTimer(endMs)) || [];
        if (!timer) {
          clock.nowMs = endMs;
          return;
        }
        clock.nowMs = Math.max(clock.nowMs, timer.dueMs);
        if (timer.intervalMs) {
          timer.dueMs = clock.nowMs + timer.intervalMs;
        } else {
          timers.delete(timerId);
        }
        try {
          timer.run();
        } catch (error) {
          onError(error);
        }
      }
      throw new Error(
        `Over ${MAX_TIMER_COUNT_PER_ADVANCE} timers ran in ${durationMs} ms: the app is in a loop`,
      );
    },
  };
  return runtime;
}
