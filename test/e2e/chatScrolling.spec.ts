import type { Locator, Page } from '@playwright/test';

import { seedChat, type ChatSeed } from '../support/seedChat';
import { seedProvider } from '../support/seedProvider';
import { expect, test as appTest } from './fixtures';

const createLines = (lineCount: number) => 'A line of the reply.\n\n'.repeat(lineCount);
const createMessages = (length: number) => Array.from({ length }, (_, index) => `Text ${index}.`);

const test = appTest.extend<{ openChat: (messages: ChatSeed['messages']) => Promise<void> }>({
  async openChat({ page, openApp, fakeServers }, provide) {
    await provide(async messages => {
      await openApp(async services => {
        const { chatModel } = await seedProvider(services, { server: fakeServers.providerServer });
        await seedChat(services, { modelId: chatModel.id, messages });
      });
      await page.getByText('Test chat').click();
      await page.getByLabel('Regenerate').first().waitFor();
    });
  },
});

async function scrollUp(page: Page, distance: number) {
  await page.mouse.move(200, 300);
  await page.mouse.wheel(0, -distance);
}

/** Returns the element's vertical position once it has been the same for ten frames. */
function getSettledTop(locator: Locator): Promise<number> {
  return locator.evaluate(async element => {
    const positions: number[] = [];
    while (positions.length < 10 || new Set(positions.slice(-10)).size > 1) {
      await new Promise(requestAnimationFrame);
      positions.push(Math.round(element.getBoundingClientRect().top));
    }
    return positions.at(-1)!;
  });
}

test('a streaming reply does not move the text that the reader scrolled to', async ({
  page,
  openChat,
  fakeServers,
}) => {
  await openChat(createMessages(20));
  const reply = fakeServers.providerServer.holdReply({ content: 'Start.\n\n' });
  await page.getByLabel('Regenerate').first().click();
  await page.getByText('Start.').waitFor();
  await scrollUp(page, 300);
  await page.getByLabel('Jump to latest').waitFor();
  const expectedTop = await getSettledTop(page.getByText('Text 12.'));

  await reply.sendContent(`${createLines(10)}End.`);
  await page.getByText('End.').waitFor();

  expect(await getSettledTop(page.getByText('Text 12.'))).toBe(expectedTop);
});

test('scrolling up loads older messages, and "Jump to latest" returns', async ({
  page,
  openChat,
}) => {
  await openChat(createMessages(70));

  await expect(async () => {
    await scrollUp(page, 1500);
    await expect(page.getByText('Text 0.')).toBeInViewport({ timeout: 300 });
  }).toPass({ intervals: [0], timeout: 30_000 });
  await page.getByLabel('Jump to latest').click();

  await expect(page.getByText('Text 68.')).toBeInViewport();
});

test('expanding the reasoning does not move its row', async ({ page, openChat }) => {
  await openChat([...createMessages(19), { content: 'Answer', reasoning: createLines(8) }]);
  const row = page.getByText(/^Thought for/);
  const expectedTop = await getSettledTop(row);

  await row.click();

  expect(await getSettledTop(row)).toBe(expectedTop);
});

test('switching to a longer branch does not move the switcher', async ({
  page,
  openChat,
  fakeServers,
}) => {
  await openChat(createMessages(24));
  fakeServers.providerServer.queueReply({ content: createLines(3) });
  await page.getByLabel('Regenerate').nth(2).click();
  const expectedTop = await getSettledTop(page.getByText('2/2'));

  await page.getByLabel('Previous branch').click();

  expect(await getSettledTop(page.getByText('1/2'))).toBe(expectedTop);
});
