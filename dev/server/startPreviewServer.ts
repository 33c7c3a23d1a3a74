import { transformAsync } from '@babel/core';
import { resolve } from 'node:path';
import {
  createServer,
  mergeConfig,
  type InlineConfig,
  type Plugin,
} from 'vite';
import { VAULT_API_PATH } from '../vaultApi';
import { createVaultHandler } from './createVaultHandler';

// Libraries ship their react-native-web implementation in `.web.*` files.
const EXTENSIONS = [
  '.web.tsx',
  '.web.ts',
  '.web.js',
  '.tsx',
  '.ts',
  '.mjs',
  '.js',
  '.json',
];

const workletsPlugin: Plugin = {
  name: 'worklets',
  enforce: 'pre',
  transform: {
    filter: {
      id: { include: /\.tsx?$/, exclude: /node_modules/ },
      code: /react-native-(reanimated|gesture-handler)|'worklet'/,
    },
    async handler(source, filename) {
      const result = await transformAsync(source, {
        filename,
        configFile: false,
        retainLines: true,
        parserOpts: { plugins: ['typescript', 'jsx'] },
        plugins: ['react-native-worklets/plugin'],
      });
      return result?.code;
    },
  },
};

function createVaultPlugin(vaultPath: string): Plugin {
  return {
    name: 'vault',
    configureServer(server) {
      server.middlewares.use(VAULT_API_PATH, createVaultHandler(vaultPath));
    },
  };
}

/** Serves the preview on loopback, with file access to `vaultPath` only. */
export async function startPreviewServer(
  vaultPath: string,
  overrides: InlineConfig,
) {
  const config: InlineConfig = {
    configFile: false,
    root: resolve(__dirname, '..'),
    clearScreen: false,
    define: { __DEV__: 'true', global: 'globalThis' },
    oxc: { jsx: { runtime: 'automatic' } },
    plugins: [workletsPlugin, createVaultPlugin(vaultPath)],
    resolve: {
      alias: [{ find: /^react-native$/, replacement: 'react-native-web' }],
      extensions: EXTENSIONS,
    },
    optimizeDeps: {
      rolldownOptions: {
        moduleTypes: { '.js': 'jsx' },
        resolve: { extensions: EXTENSIONS },
      },
    },
    server: { host: '127.0.0.1', cors: false },
  };
  const server = await createServer(mergeConfig(config, overrides));
  return server.listen();
}
