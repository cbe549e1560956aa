import { createRequire } from 'node:module';

import type { Plugin } from 'esbuild';

type FixtureModule = Record<string, () => Promise<unknown>>;

const requireModule = createRequire(__filename);

/** Returns a JavaScript expression for JSON data that can contain `Uint8Array` values. */
function serializeValue(value: unknown): string {
  if (value instanceof Uint8Array) {
    return `toUint8Array("${Buffer.from(value).toString('base64')}")`;
  }
  if (Array.isArray(value)) return `[${value.map(serializeValue).join(',')}]`;
  if (typeof value !== 'object' || value === null) return JSON.stringify(value);
  const members = Object.entries(value).map(
    ([key, member]) => `${JSON.stringify(key)}:${serializeValue(member)}`
  );
  return `{${members.join(',')}}`;
}

/**
 * The Hermes VM cannot read files. A module named `*.fixture.ts` exports async functions without
 * parameters; they run in Node while bundling, and the bundle contains only their results.
 */
export const fixturePlugin: Plugin = {
  name: 'fixture',
  setup(build) {
    build.onLoad({ filter: /\.fixture\.ts$/ }, async ({ path }) => {
      const lines = ["import { toUint8Array } from 'js-base64';"];
      for (const [name, createValue] of Object.entries(requireModule(path) as FixtureModule)) {
        const expression = serializeValue(await createValue());
        lines.push(`export function ${name}() { return Promise.resolve(${expression}); }`);
      }
      return { contents: lines.join('\n'), loader: 'js' };
    });
  },
};
