import { INSTALL_ID_KEY } from '../endpoints';

/** Returns the URL of `endpoint` for this browser profile's install. */
export function getInstallUrl(endpoint: string, parameters: Record<string, string> = {}): string {
  const query = new URLSearchParams({ installId: getInstallId(), ...parameters });
  return `${location.origin}${endpoint}?${query.toString()}`;
}

/** Rejects with the server's message unless the status is a success. */
export async function fetchFromServer(url: string, options?: RequestInit): Promise<Response> {
  const response = await fetch(url, options);
  if (!response.ok) throw new Error(`HTTP ${response.status}: ${await response.text()}`);
  return response;
}

function getInstallId(): string {
  const installId = localStorage.getItem(INSTALL_ID_KEY) ?? crypto.randomUUID();
  localStorage.setItem(INSTALL_ID_KEY, installId);
  return installId;
}
