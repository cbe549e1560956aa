import { buildCharacterPrompt } from '../../src/characters';
import { buildCard, embedCard } from '../../src/characters/card/buildCard';
import { readCardFile } from '../../src/characters/card/readCardFile';
import { convertJpegToPng, readImageInfo } from '../../src/imageFiles';
import { removeImageMetadata } from '../../src/imageFiles/removeImageMetadata';
import {
  createCompressedCardPng,
  createRotatedJpeg,
  createUtf16CardJson,
} from './characters.fixture';
import { assertEqual, test } from './harness';

test('reads a card from a compressed PNG chunk', async () => {
  assertEqual(readCardFile(await createCompressedCardPng()).fields.name, '林月 🌙');
});

test('reads a UTF-16 JSON card', async () => {
  assertEqual(readCardFile(await createUtf16CardJson()).fields.name, '林月 🌙');
});

test('reads the same fields from an exported PNG card', async () => {
  const { fields, originalCard, avatarPng } = readCardFile(await createCompressedCardPng());

  const exportedPng = embedCard(avatarPng!, buildCard(fields, originalCard));

  assertEqual(readCardFile(exportedPng).fields, fields);
});

test('matches the pattern keys of a lorebook without backtracking', async () => {
  const { systemPrompt } = buildCharacterPrompt({
    character: readCardFile(await createCompressedCardPng()).fields,
    userName: '小周',
    userDescription: '',
    modelPrompt: null,
    recentMessages: [`${'a'.repeat(100)} 灯塔在哪里？`],
    seed: 'chat',
  });

  assertEqual(systemPrompt, '你是林月 🌙。\n\n小周见过灯塔。');
});

test('converts a rotated JPEG photo to an upright PNG', async () => {
  const png = convertJpegToPng(removeImageMetadata(await createRotatedJpeg()));

  assertEqual(readImageInfo(png), { format: 'png', width: 8, height: 16 });
});
