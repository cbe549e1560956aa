import { createRequire } from 'node:module';
import path from 'node:path';

import type { Plugin } from 'esbuild';

interface PackageManifest {
  'react-native'?: string | Record<string, string>;
}

const packageDirectoryPattern = /^.*node_modules[\\/](@[^\\/]+[\\/])?[^\\/]+/;

const requireModule = createRequire(__filename);

/** Applies the file replacements in a package's own `react-native` field, as Metro does. */
export const fileReplacementPlugin: Plugin = {
  name: 'file-replacement',
  setup(build) {
    build.onResolve({ filter: /^\./ }, ({ path: specifier, resolveDir }) => {
      const packageDirectory = packageDirectoryPattern.exec(resolveDir)?.[0];
      if (packageDirectory === undefined) return null;
      const manifest = requireModule(
        path.join(packageDirectory, 'package.json')
      ) as PackageManifest;
      if (typeof manifest['react-native'] !== 'object') return null;

      const replacement = Object.entries(manifest['react-native']).find(
        ([original]) => path.join(packageDirectory, original) === path.join(resolveDir, specifier)
      );
      return replacement ? { path: path.join(packageDirectory, replacement[1]) } : null;
    });
  },
};
