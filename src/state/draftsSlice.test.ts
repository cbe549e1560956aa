import { addDraftPhotos, draftsSlice, restoreDraft } from './draftsSlice';

test('a restored draft keeps the text that was typed after Send', () => {
  const drafts = draftsSlice.reducer(
    { chat: { text: ' and more', imagePaths: [] } },
    restoreDraft({ chatId: 'chat', text: 'Unsent', imagePaths: ['photo.jpg'] })
  );

  expect(drafts.chat).toEqual({ text: 'Unsent and more', imagePaths: ['photo.jpg'] });
});

test('new photos follow those that the draft has when they arrive', () => {
  const drafts = draftsSlice.reducer(
    { chat: { imagePaths: ['first.jpg'] } },
    addDraftPhotos({ chatId: 'chat', imagePaths: ['second.jpg'] })
  );

  expect(drafts.chat.imagePaths).toEqual(['first.jpg', 'second.jpg']);
});
