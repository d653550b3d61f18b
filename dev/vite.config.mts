import { transformAsync } from '@babel/core';
import react from '@vitejs/plugin-react';
import { resolve } from 'node:path';
import { defineConfig, type Plugin } from 'vite';

const extensions = [
  '.web.tsx',
  '.web.ts',
  '.web.js',
  '.tsx',
  '.ts',
  '.mjs',
  '.js',
  '.json',
];
const moduleTypes = { '.js': 'jsx' } as const;
const WORKLET_PATH_PATTERN =
  /react-native-(reanimated|worklets|gesture-handler|keyboard-controller)|bottom-sheet|\/src\//;
const WORKLET_CODE_PATTERN =
  /worklet|useAnimated|useDerivedValue|useFrameCallback|Gesture\.|with(Timing|Spring|Decay)|runOnUI|scheduleOnUI/;

/** Reanimated needs the same Babel plugin as in the phone build. */
const workletsPlugin: Plugin = {
  name: 'worklets',
  async transform(code, id) {
    if (
      !/\.[jt]sx?$/.test(id) ||
      !WORKLET_PATH_PATTERN.test(id) ||
      !WORKLET_CODE_PATTERN.test(code)
    ) {
      return null;
    }
    const result = await transformAsync(code, {
      filename: id,
      babelrc: false,
      configFile: false,
      parserOpts: { plugins: ['jsx', 'typescript'] },
      plugins: ['react-native-worklets/plugin'],
    });
    return { code: result?.code ?? code, map: null };
  },
};

const port = Number(process.env.PREVIEW_PORT ?? 5173);

export default defineConfig(({ mode }) => {
  const define = {
    __DEV__: String(mode === 'development'),
    global: 'globalThis',
  };
  return {
    root: import.meta.dirname,
    cacheDir: '../output/vite',
    publicDir: resolve(process.env.DEMO_DATA_DIRECTORY ?? 'dev/demo'),
    plugins: [workletsPlugin, react()],
    define,
    resolve: {
      extensions,
      alias: [{ find: /^react-native$/, replacement: 'react-native-web' }],
    },
    optimizeDeps: {
      rolldownOptions: {
        resolve: { extensions },
        transform: { define },
        moduleTypes,
        plugins: [workletsPlugin],
      },
    },
    build: {
      outDir: '../output/preview',
      emptyOutDir: true,
      minify: false,
      reportCompressedSize: false,
      chunkSizeWarningLimit: Infinity,
      rolldownOptions: { moduleTypes },
    },
    preview: { port },
    server: {
      host: '127.0.0.1',
      port,
      strictPort: true,
      // One origin for the page and the API, so the server needs no CORS setting.
      proxy: {
        '/api': {
          target: `http://127.0.0.1:${process.env.API_PORT ?? 8000}`,
          rewrite: path => path.replace(/^\/api/, ''),
          ws: true,
        },
      },
    },
  };
});
