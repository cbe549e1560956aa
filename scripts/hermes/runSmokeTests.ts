import { findFiles } from '../projectPaths';
import { callOnHermes } from './callOnHermes';

interface SmokeTestCounts {
  passedCount: number;
  failedCount: number;
}

async function runSmokeTestFile(modulePath: string): Promise<boolean> {
  console.log(modulePath);
  try {
    const { passedCount, failedCount } = await callOnHermes<SmokeTestCounts>({
      modulePath,
      functionName: 'runTests',
      functionModulePath: 'test/hermes/harness.ts',
    });
    return passedCount > 0 && failedCount === 0;
  } catch (error) {
    console.error(`  ${String(error)}`);
    return false;
  }
}

/** Runs each smoke test file whose path contains `filter` in its own VM, and returns a summary. */
export async function runSmokeTests(filter = ''): Promise<string> {
  const filePaths = findFiles('test/hermes', /\.smoke\.ts$/).filter(path => path.includes(filter));
  if (filePaths.length === 0) throw new Error(`no smoke test matches filter "${filter}"`);

  const failedPaths: string[] = [];
  for (const filePath of filePaths) {
    if (!(await runSmokeTestFile(filePath))) failedPaths.push(filePath);
  }
  if (failedPaths.length > 0) throw new Error(`smoke tests failed: ${failedPaths.join(', ')}`);
  return `${filePaths.length} files`;
}
