import { useState } from 'react';

import { testProvider, type ProviderTestResult } from '../../providers';
import { useServices } from '../../state/hooks';

interface RunningTest {
  providerId: string;
  controller: AbortController;
}

/** Runs provider tests. A failure is read from the provider's stored `lastError`. */
export function useProviderTests() {
  const services = useServices();
  const [runningTests, setRunningTests] = useState<RunningTest[]>([]);
  const [lastResult, setLastResult] = useState<ProviderTestResult | null>(null);

  async function runTest(test: RunningTest) {
    setRunningTests(tests => [...tests, test]);
    try {
      setLastResult(await testProvider(services, test.providerId, test.controller.signal));
    } finally {
      setRunningTests(tests => tests.filter(other => other !== test));
    }
  }

  function stopTests() {
    runningTests.forEach(test => test.controller.abort());
  }

  /** Replaces the running tests, and resolves with whether all the new ones passed. */
  async function startTests(providerIds: string[]): Promise<boolean> {
    stopTests();
    const controller = new AbortController();
    const outcomes = await Promise.allSettled(
      providerIds.map(providerId => runTest({ providerId, controller }))
    );
    if (controller.signal.aborted) return false;
    const hasPassed = outcomes.every(outcome => outcome.status === 'fulfilled');
    services.haptics.playFeedback(hasPassed ? 'success' : 'error');
    return hasPassed;
  }

  return {
    pendingProviderIds: runningTests.map(test => test.providerId),
    lastResult,
    startTests,
    stopTests,
  };
}
