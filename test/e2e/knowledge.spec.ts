import { getButton } from '../chromium/pageActions';
import { createPdf } from '../fixtures/pdfFiles';
import { seedChat } from '../support/seedChat';
import { seedKnowledgeBase } from '../support/seedKnowledgeBase';
import { seedProvider } from '../support/seedProvider';
import { expect, test } from './fixtures';

test('picked PDFs are unlocked, indexed and cited with their page', async ({
  page,
  openApp,
  fakeServers,
  pickFiles,
}) => {
  await openApp(async services => {
    const { chatModel } = await seedProvider(services, { server: fakeServers.providerServer });
    const folderId = await seedKnowledgeBase(services, {
      files: [{ name: 'Notes.md', contents: 'Buy boxes.' }],
    });
    await seedChat(services, { modelId: chatModel.id, folderId });
  });
  const files = [
    {
      name: 'Handbook.pdf',
      contents: await createPdf(['Welcome home.', 'The gate code is 4417.']),
    },
    { name: 'Payslip.pdf', contents: await createPdf(['Net pay'], 'sesame') },
  ];

  await getButton(page, 'Knowledge base: 1 doc').click();
  await getButton(page, 'Add documents').click();
  await pickFiles(getButton(page, /^Choose files/), files);
  await getButton(page, /Password needed/).click();
  await page.getByLabel('PDF password', { exact: true }).fill('sesame');
  await getButton(page, 'Unlock').click();
  await expect(page.getByText('Net pay')).toBeVisible();
  await getButton(page, 'Close').click();
  await expect(page.getByText('3 documents ready')).toBeVisible();
  await getButton(page, 'Back').click();

  await getButton(page, /Test chat/).click();
  await page.getByRole('textbox', { name: 'Message' }).fill('What is the gate code?');
  await getButton(page, 'Send').click();
  await getButton(page, 'Source 1: Handbook.pdf · p. 2').click();
  await getButton(page, 'View page').click();

  await expect(page.getByRole('dialog').locator('img')).toBeAttached();
});
