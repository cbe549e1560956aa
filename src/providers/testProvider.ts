import { hasErrorCode } from '../core';
import { openProvider, reportStatus, type ProviderDependencies } from './openProvider';
import { getProvider } from './storage/providerRows';
import { saveListedModels } from './storage/saveListedModels';

export interface ProviderTestResult {
  modelCount: number;
  durationMs: number;
}

/** "Test and fetch models". A failure rejects, and is also stored as the provider's `lastError`. */
export async function testProvider(
  dependencies: ProviderDependencies,
  providerId: string,
  signal?: AbortSignal
): Promise<ProviderTestResult> {
  const { database, notifyDataChanged } = dependencies;
  const provider = await getProvider(database, providerId);
  const startedAt = Date.now();
  try {
    const chatProvider = await openProvider(dependencies, providerId);
    const remoteModels = await chatProvider.listModels({ signal });
    await saveListedModels(database, providerId, remoteModels);
    notifyDataChanged(['Provider', 'Model']);
    const modelCount = new Set(remoteModels.map(model => model.remoteId)).size;
    return { modelCount, durationMs: Date.now() - startedAt };
  } catch (error) {
    if (!hasErrorCode(error, 'cancelled')) await reportStatus(dependencies, provider, error);
    throw error;
  }
}
