// Builds the app for a browser. The one alias is react-native to react-native-web.
import { resolve } from 'node:path';
import { transformAsync } from '@babel/core';
import type { InlineConfig, Plugin } from 'vite';
import { LOOPBACK, type Stack } from './stacks';

const HAS_WORKLETS =
  /node_modules\/react-native-(reanimated|worklets|gesture-handler|reorderable-list|actions-sheet)\/.*\.[jt]sx?$/;

/** Without this, gestures silently do nothing. */
const worklets: Plugin = {
  name: 'worklets',
  transform: {
    filter: { id: HAS_WORKLETS },
    async handler(source, filename) {
      const result = await transformAsync(source, {
        filename,
        configFile: false,
        parserOpts: { plugins: ['jsx'] },
        plugins: [
          ['react-native-worklets/plugin', { omitNativeOnlyData: true }],
        ],
      });
      return result?.code;
    },
  },
};

function viteConfig({ projectId, ports }: Stack): InlineConfig {
  return {
    configFile: false,
    root: 'dev/preview',
    logLevel: 'error',
    plugins: [worklets],
    define: {
      global: 'globalThis',
      __DEV__: 'false',
      'process.env.JEST_WORKER_ID': 'undefined',
    },
    oxc: { jsx: { runtime: 'automatic' } },
    resolve: {
      alias: [{ find: /^react-native$/, replacement: 'react-native-web' }],
      // Libraries bring their own web builds. Kervan has none.
      extensions: ['.web.js', '.tsx', '.ts', '.mjs', '.js', '.jsx', '.json'],
    },
    build: {
      outDir: resolve('build', `preview-${projectId}`),
      emptyOutDir: true,
      minify: false,
      reportCompressedSize: false,
      rolldownOptions: {
        moduleTypes: { '.js': 'jsx' },
        shimMissingExports: true,
      },
    },
    preview: { host: LOOPBACK, port: ports.preview, strictPort: true },
  };
}

/** Serves the preview. With `watch`, a changed file shows on the next reload. */
export async function startPreview(stack: Stack, { watch = false } = {}) {
  const { build, mergeConfig, preview } = await import('vite');
  const config = viteConfig(stack);
  await new Promise<void>((built, failed) => {
    const report: Plugin = {
      name: 'report',
      writeBundle: () => built(),
      buildEnd: error => error && failed(error),
    };
    build(
      mergeConfig(config, {
        plugins: [report],
        build: { watch: watch ? {} : null },
      }),
    ).catch(failed);
  });
  return preview(config);
}
