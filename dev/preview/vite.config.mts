import { transformAsync } from '@babel/core';
import { defineConfig, type Plugin } from 'vite';

import { bytecodeCachePlugin, fontPreloadPlugin } from './launchPlugins.mts';

const WORKLET_FILES = /(react-native-(reanimated|worklets|gesture-handler|reorderable-list))\/.*\.js$/;
const EXTENSIONS = ['.web.tsx', '.web.ts', '.web.js', '.mjs', '.js', '.ts', '.tsx', '.json'];

/** Metro runs this Babel plugin on the phone. Without it, dragging does nothing. */
const workletsPlugin: Plugin = {
  name: 'worklets',
  transform: {
    filter: { id: WORKLET_FILES, code: /worklet|useAnimated|useDerivedValue|Gesture\./ },
    async handler(code, filename) {
      const result = await transformAsync(code, {
        filename,
        configFile: false,
        parserOpts: { plugins: ['jsx'] },
        plugins: [['react-native-worklets/plugin', { disableSourceMaps: true }]],
      });
      return { code: result?.code ?? code, map: null };
    },
  },
};

export default defineConfig(({ mode }) => {
  const proxy = {
    '/api': {
      target: `http://127.0.0.1:${process.env.API_PORT ?? 8000}`,
      rewrite: (path: string) => path.slice('/api'.length),
    },
  };
  // React Native libraries ship JSX in `.js` files.
  const moduleTypes = { '.js': 'jsx' } as const;
  return {
    root: import.meta.dirname,
    plugins: [workletsPlugin, bytecodeCachePlugin, fontPreloadPlugin],
    define: {
      __DEV__: mode === 'development',
      global: 'globalThis',
      // Moment's locales import Moment only if `require` exists, and the classic script defines none.
      'typeof require': '"function"',
    },
    oxc: { jsx: { runtime: 'automatic' } },
    resolve: {
      alias: { 'react-native': 'react-native-web' },
      extensions: EXTENSIONS,
      mainFields: ['browser', 'module', 'main'],
    },
    optimizeDeps: {
      rolldownOptions: { moduleTypes, plugins: [workletsPlugin], resolve: { extensions: EXTENSIONS } },
    },
    build: {
      outDir: '../../build/preview',
      emptyOutDir: true,
      chunkSizeWarningLimit: 6000,
      reportCompressedSize: false,
      cssCodeSplit: false,
      rolldownOptions: { moduleTypes, output: { format: 'iife', strict: true } },
    },
    server: { port: 5173, strictPort: true, proxy },
    preview: { strictPort: true, proxy },
  };
});
