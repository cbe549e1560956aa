import type { Services } from '../../src/services';
import { seedProvider, type SeededProvider } from '../../test/support/seedProvider';
import type { FakeProvider } from '../fakeProvider';

/** Adds the fake provider as a tested custom endpoint, and makes its chat model the default. */
export async function addSampleProvider(
  services: Services,
  server: FakeProvider
): Promise<SeededProvider> {
  const seeded = await seedProvider(services, { server });
  await services.settings.updateSettings({ defaultModelId: seeded.chatModel.id });
  return seeded;
}
