import { createTestDatabase } from '../../test/support/createTestDatabase';
import { seedRequests, subtractDays } from '../../test/support/seedUsage';
import type { RequestLogEntry } from '../core';
import { listContactedHosts, type ConfiguredHost } from './contactedHosts';

async function listWeekHosts(
  entries: Partial<RequestLogEntry>[],
  configuredHosts: ConfiguredHost[] = []
) {
  const database = await createTestDatabase();
  await seedRequests(database, entries);
  return listContactedHosts(database, 'week', configuredHosts);
}

test('adds up requests and bytes per host, with the busiest host first', async () => {
  const hosts = await listWeekHosts([
    { origin: 'https://a.example.com', byteCount: 5 },
    { origin: 'https://b.example.com', byteCount: 10 },
    { origin: 'https://b.example.com', byteCount: 20 },
  ]);

  expect(hosts).toMatchObject([
    { host: 'b.example.com', requestCount: 2, byteCount: 30 },
    { host: 'a.example.com', requestCount: 1, byteCount: 5 },
  ]);
});

test.each([
  [200, 0],
  [307, 0],
  [401, 1],
  [null, 1],
])('counts a chat request with the status %s as %i failures', async (status, failureCount) => {
  expect(await listWeekHosts([{ status }])).toMatchObject([{ failureCount }]);
});

test.each([
  [400, 0],
  [422, 0],
  [401, 1],
  [null, 1],
])('counts a key check with the status %s as %i failures', async (status, failureCount) => {
  expect(await listWeekHosts([{ purpose: 'key_check', status }])).toMatchObject([{ failureCount }]);
});

test('leaves out a host that was contacted only before the period', async () => {
  expect(await listWeekHosts([{ createdAt: subtractDays(7) }])).toEqual([]);
});

test('does not attribute a host to a provider on another port', async () => {
  const hosts = await listWeekHosts(
    [{ origin: 'http://studio.local:8080' }],
    [{ kind: 'provider', host: 'studio.local:11434', name: 'Studio' }]
  );

  expect(hosts).toMatchObject([{ configurations: [] }]);
});
