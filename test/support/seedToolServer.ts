import { startFakeToolServer, type FakeToolServerOptions } from '../../dev/fakeToolServer';
import { addToolServer } from '../../dev/sampleData/tools';
import type { Services } from '../../src/services';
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
  { name, ...options }: FakeToolServerOptions & { name?: string } = {}
) {
  const server = await startTestToolServer(options);
  return { server, ...(await addToolServer(services, server, name)) };
}
