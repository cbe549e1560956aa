import { dumpInstall } from '../../test/support/backups';
import { relaunchPlatform } from '../../test/support/createTestPlatform';
import { createTestServices, type TestServices } from '../../test/support/createTestServices';
import { seedEveryTable } from '../../test/support/seedEveryTable';
import { createImageRequest } from '../../test/support/seedImages';
import { eraseAllData } from './eraseAllData';

async function createUsedInstall() {
  const services = await createTestServices();
  await services.settings.updateSettings({ userName: 'Ada' });
  return { services, ...(await seedEveryTable(services)) };
}

async function dumpNextLaunch({ platform }: TestServices) {
  const services = await createTestServices(relaunchPlatform(platform));
  return { ...(await dumpInstall(services)), settings: services.settings.getSettings() };
}

test('removes the database, files, caches, settings and every keystore entry', async () => {
  const { services } = await createUsedInstall();
  await services.keystore.setSecret('unreferenced', 'secret');
  const clearSystemCaches = jest.spyOn(services.fileSystem, 'clearSystemCaches');

  await eraseAllData(services);

  expect(await services.fileSystem.listDirectory('')).toEqual([]);
  expect(await services.keystore.listAliases()).toEqual([]);
  expect(await services.settingsStorage.getItem('settings')).toBeNull();
  expect(clearSystemCaches).toHaveBeenCalledTimes(1);
});

test('stops running work, which writes nothing afterwards', async () => {
  const { services, imageModel } = await createUsedInstall();
  const batch = services.imageGenerator.startBatch(createImageRequest(imageModel));

  await Promise.all([eraseAllData(services), batch]);

  expect(await services.fileSystem.listDirectory('')).toEqual([]);
});

test.each(['deletePath', 'clearSystemCaches'] as const)(
  'finishes at the next launch after a kill at %s',
  async method => {
    const { services } = await createUsedInstall();

    await new Promise<void>(resolve => {
      jest
        .spyOn(services.fileSystem, method)
        .mockImplementation(() => new Promise(() => resolve()));
      void eraseAllData(services);
    });

    expect(await dumpNextLaunch(services)).toEqual(
      await dumpNextLaunch(await createTestServices())
    );
  }
);

test('loses nothing when the first step fails', async () => {
  const { services } = await createUsedInstall();
  const expectedDump = await dumpInstall(services);
  jest.spyOn(services.fileSystem, 'moveFile').mockRejectedValue(new Error('EIO'));

  await expect(eraseAllData(services)).rejects.toThrow('EIO');

  expect(await dumpNextLaunch(services)).toMatchObject(expectedDump);
});
