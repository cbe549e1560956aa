import { generateImage } from '../../dev/fakeProvider/generateImage';
import { createPng } from '../fixtures/imageFiles';
import {
  createImageReplyScenario,
  createPhotoScenario,
  createToolRoundScenario,
} from './chatScenarios';
import { createBackupImportScenario, createCardImportScenario } from './importScenarios';
import { faultTypes } from './injectFault';
import { interruptEveryWrite, type Scenario } from './interruptEveryWrite';
import {
  createFolderDeletionScenario,
  createIndexingScenario,
  createRebuildScenario,
} from './knowledgeScenarios';
import { seedFaultTests, type Seeded } from './seedFaultTests';

// Drawing a full-size image would take longer than the rest of an attempt.
jest.mock('../../dev/fakeProvider/generateImage');

let seeded: Seeded;

beforeAll(async () => {
  jest.mocked(generateImage).mockReturnValue(Buffer.from(createPng()));
  seeded = await seedFaultTests();
});

describe.each<[string, (seeded: Seeded) => Scenario]>([
  ['sending a photo', createPhotoScenario],
  ['a tool round', createToolRoundScenario],
  ['image generation', createImageReplyScenario],
  ['indexing', createIndexingScenario],
  ['a rebuild', createRebuildScenario],
  ['folder deletion', createFolderDeletionScenario],
  ['card import', createCardImportScenario],
  ['backup import', createBackupImportScenario],
])('%s', (_operationName, createScenario) => {
  test.each(faultTypes)('recovers from a %s at every write', async faultType => {
    const writeCount = await interruptEveryWrite({
      seededDirectory: seeded.directory,
      faultType,
      createScenario: () => createScenario(seeded),
    });

    expect(writeCount).toBeGreaterThan(5);
  });
});
