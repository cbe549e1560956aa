import { readdirSync } from 'node:fs';
import { createRequire } from 'node:module';
import { join } from 'node:path';

import type { Services } from '../src/services';
import type { FakeServers } from './fakeServers';
import { addSampleProvider } from './sampleData/providers';

/** The fake servers, and the stored provider with its models. */
export type SampleDataContext = FakeServers & Awaited<ReturnType<typeof addSampleProvider>>;

interface SampleDataModule {
  addSampleData?: (services: Services, context: SampleDataContext) => Promise<unknown>;
}

const moduleDirectory = join(__dirname, 'sampleData');
const loadModule = createRequire(__filename);

/** Adds the fake provider, then calls each `addSampleData` in `dev/sampleData`, by file name. */
export async function loadSampleData(
  services: Services,
  fakeServers: FakeServers
): Promise<SampleDataContext> {
  const sampleProvider = await addSampleProvider(services, fakeServers.providerServer);
  const context = { ...fakeServers, ...sampleProvider };
  const fileNames = readdirSync(moduleDirectory).filter(name => name.endsWith('.ts'));
  for (const fileName of fileNames.sort()) {
    const { addSampleData } = loadModule(join(moduleDirectory, fileName)) as SampleDataModule;
    await addSampleData?.(services, context);
  }
  return context;
}
