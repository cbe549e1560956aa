import { createPickedFile } from '../../dev/node/scriptedDevice';
import { countContents } from '../../src/backup/contentCounts';
import { importCard, listCharacters } from '../../src/characters';
import { createCardPng, createVersion2Card } from '../fixtures/cards';
import { importFile } from '../support/backups';
import type { Scenario } from './interruptEveryWrite';
import type { Seeded } from './seedFaultTests';

export function createCardImportScenario(): Scenario {
  const file = { name: 'card.png', contents: createCardPng(createVersion2Card({ name: 'Ada' })) };
  let isConfirmed = false;
  return {
    async runOperation(services) {
      const result = await importCard(services, createPickedFile(services.fileSystem, file));
      if (result.status === 'rejected') expect(result.error.code).toBe('storage_full');
      isConfirmed = result.status === 'imported';
    },
    async verifyRecovery({ database }) {
      const names = (await listCharacters(database)).map(({ name }) => name);
      expect(names.sort()).toEqual(isConfirmed ? ['Ada', 'Maren Holt'] : ['Maren Holt']);
    },
  };
}

export function createBackupImportScenario({ backupFile }: Seeded): Scenario {
  const seededCounts = { chats: 1, documents: 1, characters: 1, images: 1 };
  const mergedCounts = { chats: 2, documents: 2, characters: 2, images: 2 };
  let isConfirmed = false;
  return {
    async runOperation(services) {
      await importFile(services, backupFile);
      isConfirmed = true;
    },
    async verifyRecovery({ database, settings }) {
      const allowedCounts = isConfirmed ? [mergedCounts] : [seededCounts, mergedCounts];
      expect(allowedCounts).toContainEqual(await countContents(database));
      if (isConfirmed) expect(settings.getSettings().theme).toBe('dark');
    },
  };
}
