import { AppError, createCancellablePromise, createEmitter } from '../core';
import { getHost } from '../http';
import type { SettingsStore } from '../settings';

/** A batch that waits for permission to download from `origin`. */
export interface OriginRequest {
  batchId: string;
  origin: string;
}

export type OriginDecision = 'allow' | 'deny';

export type OriginApprovals = ReturnType<typeof createOriginApprovals>;

export function createOriginApprovals({ settings }: { settings: SettingsStore }) {
  const pendingRequests = new Map<OriginRequest, (decision: OriginDecision) => void>();
  const { emit, subscribe } = createEmitter<OriginRequest[]>();
  const listApprovedOrigins = () => settings.getSettings().approvedImageOrigins;

  /** Asks the user unless the origin is approved. Rejects with `image_origin_denied` or `cancelled`. */
  async function requireApproval(request: OriginRequest, signal: AbortSignal): Promise<void> {
    const { origin } = request;
    if (listApprovedOrigins().includes(origin)) return;
    if ((await waitForDecision(request, signal)) === 'deny') {
      throw new AppError('image_origin_denied', `origin ${origin} is not approved`, {
        host: getHost(origin),
      });
    }
    await settings.updateSettings({
      approvedImageOrigins: [...new Set([...listApprovedOrigins(), origin])],
    });
  }

  function waitForDecision(request: OriginRequest, signal: AbortSignal) {
    return createCancellablePromise<OriginDecision>(signal, resolve => {
      pendingRequests.set(request, resolve);
      emit([...pendingRequests.keys()]);
    }).finally(() => {
      pendingRequests.delete(request);
      emit([...pendingRequests.keys()]);
    });
  }

  /** Answers every batch that waits for `origin`. */
  function decideOrigin(origin: string, decision: OriginDecision): void {
    for (const [request, resolve] of pendingRequests) {
      if (request.origin === origin) resolve(decision);
    }
  }

  return { requireApproval, decideOrigin, subscribe };
}
