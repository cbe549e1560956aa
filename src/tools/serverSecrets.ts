import type { ToolServer } from '../core';
import {
  getOrigin,
  listUrlSecrets,
  removeUrlSecrets,
  requireSecret,
  type HttpEndpoint,
} from '../http';
import type { Keystore } from '../platform';

/** Hosted servers put a key into the path, so any other path counts as a secret. */
const PUBLIC_PATH = /^\/((mcp|sse)\/?)?$/;
/** A shorter path segment is a word such as "server", which error messages need. */
const MIN_SECRET_SEGMENT_LENGTH = 12;

/** Returns the part of a server's URL that the database may hold. */
export function getPublicUrl(url: string): string {
  return PUBLIC_PATH.test(new URL(url).pathname) ? removeUrlSecrets(url) : getOrigin(url);
}

/** Rejects with `key_missing` when the keystore lacks the URL or the auth header. */
export async function loadServerEndpoint(
  keystore: Keystore,
  { url: publicUrl, urlRef, authHeaderName, authRef }: ToolServer
): Promise<HttpEndpoint & { url: string }> {
  const url = urlRef ? await requireSecret(keystore, urlRef) : publicUrl;
  const headers =
    authHeaderName && authRef ? { [authHeaderName]: await requireSecret(keystore, authRef) } : {};
  const secrets = [...listUrlSecrets(url), ...listPathSecrets(url)];
  return { url, origin: getOrigin(publicUrl), headers, secrets };
}

function listPathSecrets(url: string): string[] {
  const { pathname } = new URL(url);
  if (PUBLIC_PATH.test(pathname)) return [];
  const segments = pathname.split('/');
  return [pathname, ...segments.filter(({ length }) => length >= MIN_SECRET_SEGMENT_LENGTH)];
}
