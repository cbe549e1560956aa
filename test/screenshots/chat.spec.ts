import type { Page } from '@playwright/test';

import { generateImage } from '../../dev/fakeProvider/generateImage';
import { pressButton } from '../chromium/pageActions';
import { seedChat, type ChatSeed } from '../support/seedChat';
import { seedProvider } from '../support/seedProvider';
import { expect, test as screenshotTest } from './fixtures';

const BACKOFF_REPLY = `Use **exponential backoff with jitter**, so clients don’t retry together.

\`\`\`python
def fetch_with_retry(url, attempts=5):
    for attempt in range(attempts):
        reply = client.get(url)
        if reply.status_code != 429:
            return reply
        # Full jitter, capped at 30 s
        sleep(uniform(0, min(30, 2 ** attempt)))
\`\`\`

### Before you ship it

- Honour \`Retry-After\` when it is sent.
- Only retry requests that are safe to`;

const test = screenshotTest.extend<{ openChat: (seed?: Partial<ChatSeed>) => Promise<void> }>({
  async openChat({ page, openApp, fakeServers }, provide) {
    await provide(async seed => {
      await openApp(async services => {
        const { chatModel } = await seedProvider(services, { server: fakeServers.providerServer });
        await seedChat(services, { modelId: chatModel.id, title: 'Three days in Porto', ...seed });
      });
      await pressButton(page, /Three days in Porto/);
      await expect(page.getByRole('button', { name: 'Send' })).toBeVisible();
    });
  },
});

async function sendText(page: Page, text: string) {
  await page.getByRole('textbox', { name: 'Message' }).fill(text);
  await pressButton(page, 'Send');
}

test('from empty to a finished reply', async ({ page, openChat, fakeServers, capture }) => {
  await openChat();
  await capture('empty');

  const releaseRequest = fakeServers.providerServer.holdRequest('chat');
  const reply = fakeServers.providerServer.holdReply({
    reasoning: 'A 429 means too many requests.',
    content: '',
  });
  await sendText(page, 'How do I retry a 429 in Python?');
  await fakeServers.providerServer.waitForRequest('chat');
  await capture('pending');
  releaseRequest();
  await pressButton(page, 'Thinking…');
  await capture('reasoning');
  await pressButton(page, 'Thinking…');
  await reply.sendContent(BACKOFF_REPLY);
  await expect(page.getByText('Before you ship it')).toBeVisible();
  await capture('streaming');
  await reply.release();

  fakeServers.providerServer.queueReply({
    content: 'Wait, then try again. Double the wait each',
    finishReason: 'length',
  });
  await pressButton(page, 'Regenerate');
  await expect(page.getByText('2/2')).toBeVisible();
  await capture('cut-off-branch');
  await pressButton(page, 'More actions');
  await capture('menu');
  await pressButton(page, 'Edit');
  await capture('editing');
});

test('stopped and failed replies', async ({ page, openChat, fakeServers, capture }) => {
  const content =
    'Start with coffee near Bolhão market, then walk down to São Bento. From there, take the';
  await openChat({ messages: ['Plan a slow first morning.', { content, state: 'cancelled' }] });
  const reply = fakeServers.providerServer.holdReply({
    content: 'Swap the riverside walk for the Palácio da Bolsa, where tours run about every',
  });
  await sendText(page, 'Make it work for a rainy day.');
  await expect(page.getByText(/about every/)).toBeVisible();
  await reply.cut();
  await expect(page.getByText('Connection lost')).toBeVisible();
  await capture('connection-lost');

  fakeServers.providerServer.queueError({ status: 429, retryAfterSeconds: 20 });
  await pressButton(page, 'Retry');
  await expect(page.getByText('Rate limited, retry later')).toBeVisible();
  await capture('rate-limited');
});

test('offline', async ({ page, openChat, updateDeviceState, capture }) => {
  await openChat();
  await updateDeviceState({ isOffline: true });
  await sendText(page, 'Is the tower open?');
  await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible();
  await capture('offline');
});

test('web search', async ({ page, openChat, capture }) => {
  await openChat({ searchOn: true });
  await sendText(page, 'Can urllib3 do the retries for me?');
  await expect(page.getByRole('button', { name: 'Regenerate' })).toBeVisible();
  await capture('web-search');
});

test('attachments', async ({ page, openChat, pickFiles, fakeServers, capture }) => {
  await openChat();
  await pressButton(page, 'Add photos');
  const photos = [240, 320].map(width => ({
    name: `${width}.png`,
    contents: generateImage(width, 240),
  }));
  await pickFiles(page.getByRole('button', { name: 'Photo library' }), photos);
  await expect(page.getByRole('button', { name: 'Remove photo 2' })).toBeVisible();
  await page
    .getByRole('textbox', { name: 'Message' })
    .fill('Where were these taken?\nI think it was in spring,\nnear the coast.');
  await capture('attachments');
  fakeServers.providerServer.queueReply({
    content: 'They look like the hills of the Douro valley.',
  });
  await pressButton(page, 'Send');
  await expect(page.getByRole('button', { name: 'Regenerate' })).toBeVisible();
  await capture('sent-photos');
});

test('model missing and photo access denied', async ({
  page,
  openChat,
  updateDeviceState,
  capture,
}) => {
  await openChat({ modelId: 'deleted', messages: ['Is the tower open?', 'Yes, until seven.'] });
  await updateDeviceState({ isPermissionDenied: true });
  await pressButton(page, 'Add photos');
  await pressButton(page, 'Photo library');
  await expect(page.getByText('Photo access is off')).toBeVisible();
  await capture('notices');
});

test('parameters and trimmed history', async ({ page, openChat, fakeServers, capture }) => {
  const longReply = 'The old town is steep, so plan each day downhill. '.repeat(6);
  await openChat({
    overrides: { temperature: 0.3, contextLimit: 128, systemPrompt: 'Answer in plain English.' },
    messages: ['How do I get around?', longReply, 'And the airport?', 'Take metro line E.'],
  });
  fakeServers.providerServer.queueReply({ content: 'About half an hour.' });
  await sendText(page, 'How long does it take?');
  await expect(page.getByText('About half an hour.')).toBeVisible();
  await capture('history-trimmed');
  await pressButton(page, 'Parameters');
  await capture('parameters');
  await pressButton(page, 'See what will be sent');
  await pressButton(page, /^System prompt/);
  await capture('inspector');
});
