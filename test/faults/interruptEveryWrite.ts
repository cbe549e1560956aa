import { once } from 'node:events';
import { cpSync } from 'node:fs';

import { toErrorInfo } from '../../src/core';
import type { Services } from '../../src/services';
import { createTestPlatform, relaunchPlatform } from '../support/createTestPlatform';
import { createTestServices, type TestServices } from '../support/createTestServices';
import { expectConsistentInstall } from './expectConsistentInstall';
import { injectFault, type FaultType } from './injectFault';

/** One attempt of an operation. It remembers what the app confirmed before the fault. */
export interface Scenario {
  runOperation: (services: TestServices) => Promise<void>;
  /** Runs after the relaunch. What was confirmed must exist, and Retry must finish the rest. */
  verifyRecovery: (services: TestServices) => Promise<void>;
}

interface FaultTest {
  /** The install that each attempt starts from. */
  seededDirectory: string;
  faultType: FaultType;
  createScenario: () => Scenario;
}

/**
 * Makes one attempt per write of the operation, with the fault at that write, and a last attempt
 * without a fault. Returns the number of writes.
 */
export async function interruptEveryWrite(faultTest: FaultTest): Promise<number> {
  let writeIndex = 0;
  try {
    while (await runAttempt(faultTest, writeIndex)) writeIndex++;
  } catch (error) {
    throw new Error(`the attempt with writeIndex ${writeIndex} failed`, { cause: error });
  }
  return writeIndex;
}

/** Returns whether the operation reached `writeIndex`. */
async function runAttempt(
  { seededDirectory, faultType, createScenario }: FaultTest,
  writeIndex: number
): Promise<boolean> {
  const scenario = createScenario();
  const injector = injectFault(createTestPlatform(), faultType);
  const { platform } = injector;
  cpSync(seededDirectory, platform.installDirectory, { recursive: true });
  const services = await createTestServices(platform);
  await finishResumedWork(services);

  injector.scheduleFault(writeIndex);
  await Promise.race([
    once(platform.killSignal, 'abort'),
    scenario.runOperation(services).catch(assertDiskFullError),
  ]);
  const hasFaultOccurred = injector.hasFaultOccurred();

  const relaunchedServices = await createTestServices(relaunchPlatform(platform));
  await finishResumedWork(relaunchedServices);
  await expectConsistentInstall(relaunchedServices);
  await scenario.verifyRecovery(relaunchedServices);
  relaunchedServices.platform.killProcess();
  return hasFaultOccurred;
}

/** Any other code would tell the user a wrong cause. */
function assertDiskFullError(error: unknown): void {
  if (!['storage_full', 'keystore_failed'].includes(toErrorInfo(error).code)) throw error;
}

async function finishResumedWork(services: Services): Promise<void> {
  await allowToolCallsUntilIdle(services);
  await services.indexingQueue.waitUntilIdle();
  // Queues behind the launch's merges of the full-text indexes.
  await services.database.execute('SELECT 1');
}

/** Allows every tool call, also those of later turns. Resolves when no turn is running. */
function allowToolCallsUntilIdle({ chatTurns }: Services): Promise<void> {
  return new Promise(resolve => {
    let runningTurnCount = 0;
    chatTurns.subscribe(event => {
      if (event.type === 'approval_requested') chatTurns.decideToolCall(event.messageId, 'allow');
      if (event.type === 'turn_started') runningTurnCount++;
      if (event.type === 'turn_finished') runningTurnCount--;
      if (runningTurnCount === 0) resolve();
    });
    if (runningTurnCount === 0) resolve();
  });
}
