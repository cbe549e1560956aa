import type { Citation } from '../../src/core';
import { seedChat } from '../support/seedChat';
import { seedProvider } from '../support/seedProvider';
import { test as baseTest } from './fixtures';
import { markdownSamples } from './markdownSamples';

const citations: Citation[] = [
  { kind: 'web', url: 'https://example.com/tenancy', title: 'Tenancy guide' },
  { kind: 'web', url: 'https://example.org/deposits', title: 'Deposit terms' },
];

const test = baseTest.extend<{
  openReply: (content: string, citations?: Citation[]) => Promise<void>;
}>({
  async openReply({ page, openApp, fakeServers }, provide) {
    await provide(async (content, citations = []) => {
      await openApp(async services => {
        const { chatModel } = await seedProvider(services, { server: fakeServers.providerServer });
        await seedChat(services, {
          modelId: chatModel.id,
          messages: ['Show me', { content, citations }],
        });
      });
      await page.getByRole('button', { name: /Test chat/ }).click();
    });
  },
});

test('code', async ({ page, openReply, capture }) => {
  await openReply(markdownSamples.code);
  await page.getByText('def', { exact: true }).waitFor();
  await capture('code');
});

test('tables', async ({ page, openReply, capture }) => {
  await openReply(markdownSamples.tables, citations);
  await page.getByText('Early surrender', { exact: true }).waitFor();
  await capture('tables');
});

test('math', async ({ page, openReply, capture }) => {
  await openReply(markdownSamples.math);
  await page.getByRole('img', { name: 'ax^2 + bx + c = 0' }).waitFor();
  await capture('math');
});

test('text and the link dialog', async ({ page, openReply, capture }) => {
  await openReply(markdownSamples.text);
  const link = page.getByRole('link', { name: 'the tenancy guide' });
  await link.waitFor();
  await capture('text');

  await link.click();
  await capture('link-dialog');
});

test('unfinished syntax', async ({ page, openReply, fakeServers, capture }) => {
  await openReply('Ready.');
  fakeServers.providerServer.holdReply({
    content: '1. Install it:\n   ```sh\n   npm ci\n   ```\n2. Then **run the te',
  });
  await page.getByRole('textbox', { name: 'Message' }).fill('Continue');
  await page.getByRole('button', { name: 'Send' }).click();
  await page.getByText('run the te', { exact: true }).waitFor();
  await capture('unfinished-syntax');
});
