import { startFakeToolServer, type FakeToolServerOptions } from '../../dev/fakeToolServer';
import type { Services } from '../../src/services';
import { createToolServer, emptyToolServerForm } from '../../src/tools';
import { registerCleanup } from './cleanup';

/** Starts a fake tool server that is closed after the test. */
export async function startTestToolServer(options?: FakeToolServerOptions) {
  const server = await startFakeToolServer(options);
  registerCleanup(server.close);
  return server;
}

/** Starts a fake tool server, saves it and connects to it. */
export async function seedToolServer(
  services: Services,
  { name = 'Calendar', ...options }: FakeToolServerOptions & { name?: string } = {}
) {
  const server = await startTestToolServer(options);
  const form = { ...emptyToolServerForm, name, url: server.url, authValue: server.authValue };
  const serverId = await createToolServer(services, form);
  registerCleanup(services.toolConnections.stopAll);
  await services.toolConnections.connectServer(serverId);
  return { server, serverId, form };
}
