import type { Services } from '../../src/services';
import { seedChat, sendText } from '../../test/support/seedChat';
import { seedKnowledgeBase } from '../../test/support/seedKnowledgeBase';
import type { SampleDataContext } from '../loadSampleData';
import { createFlatMoveFiles } from './knowledge/flatMoveFiles';

const citedReply = `The **break clause** is the cheapest. It applies from 1 March and needs two months' written notice. [1]

| Option | Notice | Cost |
| --- | --- | ---: |
| Break clause | 2 months | £0 |
| New tenant | By agreement | £50 |
| Early surrender | By agreement | £1,450 |

Whichever you pick, your deposit is due back within 10 days of the check-out inspection. [2]`;

/** Adds the folder "Flat move" with three indexed documents and a chat that cites them. */
export async function addSampleData(
  services: Services,
  { providerServer, chatModel }: Pick<SampleDataContext, 'providerServer' | 'chatModel'>
): Promise<void> {
  const folderId = await seedKnowledgeBase(services, { files: await createFlatMoveFiles() });
  const { chatId } = await seedChat(services, {
    modelId: chatModel.id,
    folderId,
    title: 'Leaving the lease early',
  });
  providerServer.queueReply({ content: citedReply });
  await sendText(services, chatId, 'What are my options if I want to move out early?');
}
