import noticeFile from '../../assets/licenses/notices.json';
import { dependencies } from '../../package.json';
import { collectNotices } from '../../scripts/licenses/collectNotices';
import { loadLicenseNotices } from './licenseNotices';

test('the notices match the installed packages (update them with `npm run licenses`)', () => {
  expect(noticeFile).toEqual(collectNotices());
});

test('every dependency in package.json has a notice', async () => {
  const noticeNames = (await loadLicenseNotices()).map(notice => notice.name);

  expect(Object.keys(dependencies).filter(name => !noticeNames.includes(name))).toEqual([]);
});

test('every notice has a licence text', async () => {
  expect((await loadLicenseNotices()).filter(notice => notice.text === '')).toEqual([]);
});
