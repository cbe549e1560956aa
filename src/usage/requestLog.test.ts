import { createTestDatabase } from '../../test/support/createTestDatabase';
import { seedRequests, subtractDays } from '../../test/support/seedUsage';
import { deleteExpiredRequests, listRequests } from './requestLog';

test('lists the newest requests up to the limit', async () => {
  const database = await createTestDatabase();
  await seedRequests(database, [{ createdAt: 2 }, { createdAt: 3 }, { createdAt: 1 }]);

  const requests = await listRequests(database, { limit: 2 });

  expect(requests.map(request => request.createdAt)).toEqual([3, 2]);
});

test('filters requests by origin', async () => {
  const database = await createTestDatabase();
  await seedRequests(database, [
    { origin: 'https://a.example.com' },
    { origin: 'https://b.example.com' },
  ]);

  const requests = await listRequests(database, { origin: 'https://a.example.com', limit: 10 });

  expect(requests).toMatchObject([{ origin: 'https://a.example.com' }]);
});

test('deletes requests after 30 days', async () => {
  const database = await createTestDatabase();
  await seedRequests(database, [
    { purpose: 'chat', createdAt: subtractDays(29) },
    { purpose: 'embedding', createdAt: subtractDays(31) },
  ]);

  await deleteExpiredRequests(database);

  expect(await listRequests(database, { limit: 10 })).toMatchObject([{ purpose: 'chat' }]);
});
