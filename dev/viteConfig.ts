import { transformAsync } from '@babel/core';
import react from '@vitejs/plugin-react';
import path from 'node:path';
import type { InlineConfig, Plugin } from 'vite';

const PROJECT_DIRECTORY = path.resolve(import.meta.dirname, '..');

/** Libraries ship their browser implementations as `.web.*` files. The app's source has none. */
const EXTENSIONS = ['.web.tsx', '.web.ts', '.web.js', '.tsx', '.ts', '.mjs', '.js', '.json'];

/** React Native libraries ship JSX in `.js` files and import APIs that react-native-web lacks. */
const LIBRARY_OPTIONS = { moduleTypes: { '.js': 'jsx' }, shimMissingExports: true } as const;

/** Reanimated reads the dependencies of a worklet from the closure that this Babel plugin adds. */
function createWorkletsPlugin(): Plugin {
  return {
    name: 'worklets',
    enforce: 'pre',
    transform: {
      filter: {
        id: { include: /\.tsx?$/, exclude: /node_modules/ },
        code: /react-native-(reanimated|gesture-handler)/,
      },
      async handler(code, filename) {
        const result = await transformAsync(code, {
          filename,
          cwd: PROJECT_DIRECTORY,
          babelrc: false,
          configFile: false,
          retainLines: true,
          parserOpts: { plugins: ['typescript', 'jsx'] },
          plugins: [['react-native-worklets/plugin', { omitNativeOnlyData: true }]],
        });
        return { code: result?.code ?? code, map: null };
      },
    },
  };
}

/** Runs the app's unmodified source in a browser. The only alias is the renderer. */
export function createViteConfig(mode: 'development' | 'production'): InlineConfig {
  return {
    configFile: false,
    mode,
    root: path.join(PROJECT_DIRECTORY, 'dev/browser'),
    cacheDir: path.join(PROJECT_DIRECTORY, 'build/vite'),
    logLevel: 'error',
    plugins: [createWorkletsPlugin(), react()],
    define: {
      global: 'globalThis',
      // When this is true, Expo opens sockets to a Metro server that the preview does not have.
      __DEV__: 'false',
      'process.env.EXPO_OS': JSON.stringify('web'),
    },
    resolve: {
      alias: [{ find: /^react-native$/, replacement: 'react-native-web' }],
      extensions: EXTENSIONS,
    },
    optimizeDeps: { rolldownOptions: { ...LIBRARY_OPTIONS, resolve: { extensions: EXTENSIONS } } },
    build: { rolldownOptions: LIBRARY_OPTIONS, reportCompressedSize: false },
  };
}
