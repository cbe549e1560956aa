import { classifyHost } from '../../src/http';

export interface LoopbackOrigins {
  /** Sends requests for the origin of `hostedUrl` to the origin of `loopbackUrl`. */
  mapOrigin: (hostedUrl: string, loopbackUrl: string) => void;
  /** Returns the loopback URL that stands for `url`, and throws when there is none. */
  resolveUrl: (url: string) => string;
}

/** Keeps a test's requests on this machine. */
export function createLoopbackOrigins(): LoopbackOrigins {
  const origins = new Map<string, string>();
  return {
    mapOrigin(hostedUrl, loopbackUrl) {
      origins.set(new URL(hostedUrl).origin, new URL(loopbackUrl).origin);
    },
    resolveUrl(url) {
      const { origin } = new URL(url);
      const resolvedUrl = url.replace(origin, origins.get(origin) ?? origin);
      if (classifyHost(resolvedUrl) !== 'loopback') {
        throw new Error(`origin is ${origin}, expected a loopback one or one given to mapOrigin`);
      }
      return resolvedUrl;
    },
  };
}
