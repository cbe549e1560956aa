import type { CredentialGroup } from './endpoints';
import { startFakeProvider, type FakeProvider } from './fakeProvider';
import { startFakeToolServer, type FakeToolServer } from './fakeToolServer';

export interface FakeServers {
  providerServer: FakeProvider;
  toolServer: FakeToolServer;
  close: () => Promise<void>;
}

/** A port that is not given is chosen by the OS. */
export async function startFakeServers(
  ports: { providerPort?: number; toolServerPort?: number } = {}
): Promise<FakeServers> {
  const providerServer = await startFakeProvider({ port: ports.providerPort });
  const toolServer = await startFakeToolServer({ port: ports.toolServerPort });
  return {
    providerServer,
    toolServer,
    async close() {
      await Promise.all([providerServer.close(), toolServer.close()]);
    },
  };
}

export function listCredentials({ providerServer, toolServer }: FakeServers): CredentialGroup[] {
  return [
    {
      title: 'Fake provider',
      hint: 'Add a provider › Custom endpoint',
      values: { 'Base URL': providerServer.baseUrl, 'API key': providerServer.apiKey },
    },
    {
      title: 'Fake tool server',
      hint: 'Settings › Tool servers',
      values: { URL: toolServer.url, Authorization: toolServer.authValue },
    },
  ];
}
