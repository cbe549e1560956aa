import { cloneInstall, exportFile, importFile } from '../../../test/support/backups';
import { createTestServices } from '../../../test/support/createTestServices';

test('imports only the settings that the user has not changed', async () => {
  const source = await createTestServices();
  const target = await createTestServices();
  await source.settings.updateSettings({ theme: 'dark', language: 'zh-Hans' });
  await target.settings.updateSettings({ theme: 'light' });

  await importFile(target, await exportFile(source));

  expect(target.settings.getSettings()).toMatchObject({ theme: 'light', language: 'zh-Hans' });
});

test('does not import approved image hosts', async () => {
  const source = await createTestServices();
  await source.settings.updateSettings({ approvedImageOrigins: ['https://images.example'] });

  const target = await cloneInstall(source);

  expect(target.settings.getSettings().approvedImageOrigins).toEqual([]);
});
