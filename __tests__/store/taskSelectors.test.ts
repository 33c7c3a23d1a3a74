import {
  selectDirectories,
  selectHeadings,
  selectTags,
} from '../../src/store/taskSelectors';
import { createReadyStore } from '../../test/createTestStore';

const files = {
  'Home.md': '# Bills\n- [ ] Rent #home\n- [ ] Water #work',
  'Work/Clients/Acme.md': '# Next\n- [ ] Call #work',
};

test('tags and headings are ordered by frequency', async () => {
  const { store } = await createReadyStore({ files });
  expect(selectTags(store.getState())).toEqual(['#work', '#home']);
  expect(selectHeadings(store.getState())).toEqual(['Bills', 'Next']);
});

test('directories include their ancestors', async () => {
  const { store } = await createReadyStore({ files });
  expect(selectDirectories(store.getState())).toEqual(['Work', 'Work/Clients']);
});
