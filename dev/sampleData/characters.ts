import { importCard } from '../../src/characters';
import type { Services } from '../../src/services';
import { createPickedFile } from '../node/scriptedDevice';
import { createSampleCardPngs } from './characters/cards';

export async function addSampleData(services: Services): Promise<void> {
  // The list shows the latest import first.
  for (const contents of createSampleCardPngs().reverse()) {
    const file = createPickedFile(services.fileSystem, { name: 'card.png', contents });
    const result = await importCard(services, file);
    if (result.status === 'rejected') throw new Error(`sample card: ${result.error.detail}`);
  }
}
