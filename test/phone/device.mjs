import { START_TIME_MS } from './samples.mjs';

/** The state that persists across restarts of the app's process. */
export function createDevice() {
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
