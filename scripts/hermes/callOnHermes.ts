import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import { createInterface } from 'node:readline';

import { CACHE_DIRECTORY, PROJECT_DIRECTORY } from '../projectPaths';
import { HERMES_VM_PATH } from './binaries';
import { createBundle } from './createBundle';

const RESULT_PREFIX = '@result ';

export interface HermesCall {
  /** Relative to the project. It also names the bundle in `.cache/hermes`. */
  modulePath: string;
  /** An exported function without parameters. It can be async, and its result must be JSON data. */
  functionName: string;
  /** The module that exports `functionName`, when that is not `modulePath`. */
  functionModulePath?: string;
}

function toImportSpecifier(modulePath: string): string {
  return JSON.stringify(path.resolve(PROJECT_DIRECTORY, modulePath));
}

function createEntrySource({ modulePath, functionName, functionModulePath }: HermesCall): string {
  // A rejection is rethrown from a task, because only an uncaught error sets the VM's exit code.
  return `
    import ${toImportSpecifier(modulePath)};
    import { ${functionName} } from ${toImportSpecifier(functionModulePath ?? modulePath)};
    Promise.resolve().then(${functionName}).then(
      result => print('${RESULT_PREFIX}' + JSON.stringify(result)),
      error => setImmediate(() => { throw error; })
    );`;
}

/** Runs a function on the Hermes VM and returns its result. Console output is passed through. */
export async function callOnHermes<Result>(call: HermesCall): Promise<Result> {
  // Bundled separately, so that libraries see the prelude's globals when they load.
  const prelude = await createBundle("import './scripts/hermes/prelude';");
  const bundle = await createBundle(createEntrySource(call));
  const bundleName = `${call.modulePath.replace(/[\\/]/g, '-')}.js`;
  const bundlePath = path.join(CACHE_DIRECTORY, 'hermes', bundleName);
  await writeFile(bundlePath, prelude + bundle);

  const hermes = spawn(HERMES_VM_PATH, ['-O', '-w', '-Xmicrotask-queue', bundlePath], {
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  let resultJson: string | undefined;
  createInterface({ input: hermes.stdout }).on('line', line => {
    if (line.startsWith(RESULT_PREFIX)) resultJson = line.slice(RESULT_PREFIX.length);
    else console.log(line);
  });
  await once(hermes, 'close');

  if (hermes.exitCode !== 0) {
    throw new Error(
      `${call.modulePath}: Hermes exited with ${hermes.exitCode ?? hermes.signalCode}`
    );
  }
  if (resultJson === undefined) {
    throw new Error(`${call.modulePath}: the promise of ${call.functionName}() never settled`);
  }
  return JSON.parse(resultJson) as Result;
}
