import type { Services } from '../../src/services';
import { createToolServer, emptyToolServerForm } from '../../src/tools';
import type { FakeToolServer } from '../fakeToolServer';
import type { SampleDataContext } from '../loadSampleData';

export async function addSampleData(services: Services, { toolServer }: SampleDataContext) {
  await addToolServer(services, toolServer);
}

/** Saves `server` and connects to it. */
export async function addToolServer(
  services: Services,
  { url, authValue }: Pick<FakeToolServer, 'url' | 'authValue'>,
  name = 'Calendar'
) {
  const form = { ...emptyToolServerForm, name, url, authValue };
  const serverId = await createToolServer(services, form);
  await services.toolConnections.connectServer(serverId);
  return { serverId, form };
}
