import { createAppStore } from '../../src/store/createStore';
import { selectNotice } from '../../src/store/feedbackSlice';
import { loadQueryBlocks, openNote } from '../../src/store/noteThunks';
import { startApp } from '../../src/store/sessionThunks';
import { createReadyStore } from '../../test/createTestStore';

test('a note opens from a link that arrives during the launch', async () => {
  const { services } = await createReadyStore();
  const store = createAppStore(services);
  await Promise.all([
    store.dispatch(startApp()),
    store.dispatch(openNote({ path: 'Home.md' })),
  ]);
  expect(services.linkOpener.openUrl).toHaveBeenCalledWith(
    'obsidian://open?vault=My%20Vault&file=Home',
  );
});

test('the notice names the note if no notes app answers', async () => {
  const { store, services } = await createReadyStore();
  services.linkOpener.openUrl.mockResolvedValue(false);
  await store.dispatch(openNote({ path: 'Home.md' }));
  expect(selectNotice(store.getState())).toMatchObject({
    code: 'no_notes_app',
    message: expect.stringContaining('Home.md'),
  });
});

test('query blocks come only from notes in scope', async () => {
  const content = '```tasks\nnot done\n```';
  const { store } = await createReadyStore(
    { files: { 'Board.md': content, 'Private/Board.md': content } },
    { excludeDirectories: ['Private'] },
  );
  expect(await store.dispatch(loadQueryBlocks()).unwrap()).toMatchObject([
    { path: 'Board.md' },
  ]);
});
