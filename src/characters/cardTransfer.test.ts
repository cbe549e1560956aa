import { createPickedFile, type ScriptedFile } from '../../dev/node/scriptedDevice';
import {
  createCardPng,
  createCharacterDraft,
  createVersion2Card,
  createVersion3Card,
} from '../../test/fixtures/cards';
import { createJpeg, createPng } from '../../test/fixtures/imageFiles';
import { createTestServices, type TestServices } from '../../test/support/createTestServices';
import { AppError, TEMPORARY_DIRECTORY, type JsonObject } from '../core';
import { readPngChunks, saveImageBytes } from '../imageFiles';
import { decodeText } from '../text';
import { findCardChunks, readCardChunk } from './card/cardChunks';
import { readCardFile } from './card/readCardFile';
import { getCharacter, listCharacters } from './characterTable';
import { createCharacter, duplicateCharacter, updateCharacter } from './editCharacters';
import { exportCard, type CardFileFormat } from './exportCard';
import { importCard, type ImportedCard } from './importCard';

const completeCard = {
  ...createVersion3Card({
    nickname: 'Keeper',
    description: '{{char}} keeps the light.\r\n守灯人',
    personality: 'Dry',
    scenario: 'A storm',
    first_mes: 'Come in.',
    mes_example: '<START>\n{{char}}: Mind the step.',
    system_prompt: '{{original}}',
    post_history_instructions: 'Be brief.',
    creator_notes: 'Notes',
    alternate_greetings: ['You again.'],
    group_only_greetings: ['All of you, in.'],
    tags: ['Story'],
    creator: 'Ada',
    character_version: '1.2',
    extensions: { depth_prompt: { depth: 4 } },
    unknown_data_key: [1, null],
    character_book: {
      name: 'Skarra',
      extensions: { book: true },
      entries: [
        {
          id: 3,
          keys: ['lamp'],
          content: 'It burns oil.',
          enabled: true,
          insertion_order: 10,
          use_regex: true,
          extensions: { probability: 100 },
        },
      ],
    },
  }),
  spec_version: '3.1',
  fav: true,
};

let services: TestServices;

beforeEach(async () => {
  services = await createTestServices();
});

function importFile(file: ScriptedFile) {
  return importCard(services, createPickedFile(services.fileSystem, file));
}

async function importPngCard(card: JsonObject): Promise<string> {
  const result = await importFile({ name: 'card.png', contents: createCardPng(card) });
  return (result as ImportedCard).characterId;
}

async function exportFile(characterId: string, format: CardFileFormat) {
  await exportCard(services, characterId, format);
  return services.platform.device.sharedFiles.at(-1)!;
}

async function exportAndRead(characterId: string, format: CardFileFormat) {
  return readCardFile((await exportFile(characterId, format)).contents);
}

async function listStoredData() {
  return [
    ...(await listCharacters(services.database)),
    ...(await services.fileSystem.listDirectory('avatars')),
    ...(await services.fileSystem.listDirectory(TEMPORARY_DIRECTORY)),
  ];
}

describe('importCard', () => {
  test('reports the name, version and lorebook size', async () => {
    const result = await importFile({ name: 'card.json', contents: JSON.stringify(completeCard) });

    expect(result).toMatchObject({
      status: 'imported',
      name: 'Maren',
      spec: 'chara_card_v3',
      lorebookEntryCount: 1,
    });
  });

  test('names a card without a name after its file', async () => {
    const contents = JSON.stringify(createVersion2Card({ name: null }));

    expect(await importFile({ name: 'Dr. Alder.json', contents })).toMatchObject({
      name: 'Dr. Alder',
    });
  });

  test('reads a card that spans several read ranges', async () => {
    const description = '灯'.repeat(400_000);

    const characterId = await importPngCard(createVersion2Card({ description }));

    expect((await getCharacter(services.database, characterId)).description).toBe(description);
  });

  test('leaves no row or file for a file that is not a card', async () => {
    await importFile({ name: 'harbour.png', contents: createPng() });

    expect(await listStoredData()).toEqual([]);
  });

  test('leaves no row or file when the row cannot be written', async () => {
    jest
      .spyOn(services.database, 'runTransaction')
      .mockRejectedValue(new AppError('storage_full', 'disk is full'));

    await importPngCard(completeCard);

    expect(await listStoredData()).toEqual([]);
  });

  test.each([
    ['reports', { contents: '', byteCount: 20 * 1024 * 1024 + 1 }],
    ['does not report', { contents: new Uint8Array(20 * 1024 * 1024 + 1), byteCount: null }],
  ])('refuses a file above 20 MB whose provider %s its size', async (_name, file) => {
    expect(await importFile({ name: 'large.png', ...file })).toMatchObject({
      error: { code: 'card_too_large' },
    });
  });
});

describe('exportCard', () => {
  test.each(['png', 'json'] as const)('preserves every field in a %s file', async format => {
    const characterId = await importPngCard(completeCard);

    expect((await exportAndRead(characterId, format)).originalCard).toStrictEqual(completeCard);
  });

  test('preserves the unknown fields of a duplicate', async () => {
    const copyId = await duplicateCharacter(services, await importPngCard(completeCard), 'Maren');

    expect((await exportAndRead(copyId, 'json')).originalCard).toStrictEqual(completeCard);
  });

  test('writes an edit to data and to its top-level copy', async () => {
    const characterId = await importPngCard({ ...createVersion2Card(), name: 'Maren' });
    await updateCharacter(services, characterId, createCharacterDraft({ name: 'Holt' }));

    const { originalCard } = await exportAndRead(characterId, 'json');

    expect(originalCard).toMatchObject({ name: 'Holt', data: { name: 'Holt' } });
  });

  test('does not export a lorebook that the user removed', async () => {
    const characterId = await importPngCard(completeCard);
    await updateCharacter(services, characterId, createCharacterDraft({ characterBook: null }));

    expect((await exportAndRead(characterId, 'json')).fields.characterBook).toBeNull();
  });

  test('exports a version 1 card as version 2', async () => {
    const characterId = await importPngCard({ name: 'Maren', first_mes: 'Come in.' });

    expect((await exportAndRead(characterId, 'json')).originalCard).toMatchObject({
      spec: 'chara_card_v2',
      data: { first_mes: 'Come in.', creator: '', extensions: {} },
    });
  });

  test('exports a character with a nickname as version 3', async () => {
    const characterId = await importPngCard(createVersion2Card({ nickname: 'Keeper' }));

    expect((await exportAndRead(characterId, 'json')).spec).toBe('chara_card_v3');
  });

  test('adds a version 2 chunk to a version 3 PNG', async () => {
    const { contents } = await exportFile(await importPngCard(completeCard), 'png');

    const cards = findCardChunks(readPngChunks(contents)).map(chunk =>
      JSON.parse(decodeText(readCardChunk(chunk)))
    );

    expect(cards).toMatchObject([{ spec: 'chara_card_v3' }, { spec: 'chara_card_v2' }]);
  });

  test.each([
    ['PNG', createPng()],
    ['JPEG', createJpeg()],
  ])('uses a %s avatar as the image of a PNG card', async (_format, bytes) => {
    const { path } = await saveImageBytes(services.fileSystem, bytes, TEMPORARY_DIRECTORY);
    const characterId = await createCharacter(services, createCharacterDraft({ avatarPath: path }));

    expect((await exportAndRead(characterId, 'png')).avatarPng).toEqual(createPng());
  });

  test('exports a character without an avatar as a PNG card', async () => {
    const characterId = await createCharacter(services, createCharacterDraft());

    expect((await exportAndRead(characterId, 'png')).fields.name).toBe('Maren');
  });

  test('removes path syntax from the file name', async () => {
    const characterId = await createCharacter(
      services,
      createCharacterDraft({ name: '../林/月?' })
    );

    expect((await exportFile(characterId, 'json')).name).toBe('林 月.json');
  });

  test('deletes its temporary file', async () => {
    await exportFile(await importPngCard(completeCard), 'png');

    expect(await services.fileSystem.listDirectory(TEMPORARY_DIRECTORY)).toEqual([]);
  });
});
