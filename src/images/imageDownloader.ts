import { AppError } from '../core';
import { getHost, getOrigin, isSuccessStatus, type CreateHttpClient } from '../http';
import type { OriginApprovals } from './originApprovals';

export interface DownloadDependencies {
  createHttpClient: CreateHttpClient;
  imageOriginApprovals: Pick<OriginApprovals, 'requireApproval'>;
}

interface DownloadOptions {
  batchId: string;
  providerUrl: string;
  signal: AbortSignal;
}

export type DownloadImage = (resultUrl: string) => Promise<Uint8Array>;

/** Downloads the images of one batch, without the provider's key or headers. */
export function createImageDownloader(
  { createHttpClient, imageOriginApprovals }: DownloadDependencies,
  { batchId, providerUrl, signal }: DownloadOptions
): DownloadImage {
  // One decision per origin covers the whole batch, so a denial is not asked for again.
  const approvals = new Map([[getOrigin(providerUrl), Promise.resolve()]]);

  return async resultUrl => {
    const { href: url, origin, host } = resolveImageUrl(resultUrl, providerUrl);
    if (!approvals.has(origin)) {
      approvals.set(origin, imageOriginApprovals.requireApproval({ batchId, origin }, signal));
    }
    await approvals.get(origin);

    const { status, bytes } = await createHttpClient({ origin }).requestBinary({
      url,
      method: 'GET',
      purpose: 'image_download',
      signal,
    });
    if (isSuccessStatus(status)) return bytes;
    throw new AppError('image_download_failed', `status is ${status}, expected 2xx`, {
      host,
      status,
    });
  };
}

/** A self-hosted server can return a path instead of an absolute URL. */
function resolveImageUrl(resultUrl: string, providerUrl: string): URL {
  const url = new URL(resultUrl, providerUrl);
  if (url.protocol === 'https:' || url.protocol === 'http:') return url;
  throw new AppError(
    'provider_response_invalid',
    `image URL protocol is ${url.protocol}, expected http: or https:`,
    { host: getHost(providerUrl) }
  );
}
