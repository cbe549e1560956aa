import { join } from 'node:path';

import { transformAsync } from '@babel/core';
import type { InlineConfig, Plugin } from 'vite';

import { PROJECT_DIRECTORY } from '../../scripts/projectPaths';

// The `.web` entries select the UI libraries' own browser files. The app has none.
const extensions = ['.web.mjs', '.web.js', '.mjs', '.js', '.tsx', '.ts', '.json'];

/** Reanimated's hooks need its Babel plugin in the browser too. */
const workletsPlugin: Plugin = {
  name: 'worklets',
  transform: {
    filter: {
      code: /react-native-reanimated|['"]worklet['"]/,
      id: {
        include: /\.(m?js|tsx?)$/,
        exclude: /node_modules\/(\.vite|react-native-(reanimated|worklets|gesture-handler))\//,
      },
    },
    async handler(source, filename) {
      const result = await transformAsync(source, {
        filename,
        configFile: false,
        babelrc: false,
        sourceMaps: true,
        parserOpts: { plugins: filename.endsWith('.ts') ? ['typescript'] : ['jsx', 'typescript'] },
        plugins: ['react-native-worklets/plugin'],
      });
      return { code: result?.code ?? source, map: result?.map };
    },
  },
};

// React Native libraries may publish JSX in `.js` files.
const moduleTypes = { '.js': 'jsx' } as const;

/** tsx would convert a static import of Vite to CommonJS, which breaks the code that Vite emits. */
export function importVite() {
  return import('vite');
}

export type BundleMode = 'development' | 'production';

export function createViteConfig(mode: BundleMode): InlineConfig {
  return {
    configFile: false,
    root: join(PROJECT_DIRECTORY, 'dev'),
    mode,
    logLevel: 'warn',
    resolve: { alias: [{ find: /^react-native$/, replacement: 'react-native-web' }], extensions },
    define: {
      __DEV__: JSON.stringify(mode === 'development'),
      'process.env.NODE_ENV': JSON.stringify(mode),
      global: 'globalThis',
    },
    plugins: [workletsPlugin],
    optimizeDeps: {
      rolldownOptions: { resolve: { extensions }, moduleTypes, plugins: [workletsPlugin] },
    },
    build: { rolldownOptions: { moduleTypes }, minify: false, reportCompressedSize: false },
    server: {
      cors: false,
      // Warm-up follows only static imports, so the pattern covers the lazily loaded modules.
      warmup: { clientFiles: ['./browser/launchApp.tsx', '../src/markdown/**/!(*.test).ts'] },
      // The default is the whole project, which contains the installs' keystore files.
      fs: {
        allow: ['assets', 'dev', 'node_modules', 'src'].map(name => join(PROJECT_DIRECTORY, name)),
      },
    },
  };
}
