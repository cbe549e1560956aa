import { exportFile, withKeys } from '../support/backups';
import { createTestServices } from '../support/createTestServices';
import { seedEveryTable } from '../support/seedEveryTable';

export type Seeded = Awaited<ReturnType<typeof seedFaultTests>>;

/** Creates the install that every attempt copies, and a backup of another install. */
export async function seedFaultTests() {
  const backupSource = await createTestServices();
  await seedEveryTable(backupSource);
  await backupSource.settings.updateSettings({ theme: 'dark' });
  const backupFile = await exportFile(backupSource, withKeys);

  const services = await createTestServices();
  const seededRows = await seedEveryTable(services);
  services.platform.killProcess();
  return { ...seededRows, backupFile, directory: services.platform.installDirectory };
}
