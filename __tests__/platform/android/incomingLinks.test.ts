import { Linking } from 'react-native';
import { incomingLinks } from '../../../src/platform/android/incomingLinks';

const PAGE_URL = 'https://example.com/a?b=c&d=e#f';

async function receiveShare(params: Record<string, string>) {
  jest
    .mocked(Linking.getInitialURL)
    .mockResolvedValue(`checkline://capture?${new URLSearchParams(params)}`);
  return Object.fromEntries(
    new URL((await incomingLinks.getInitialURL())!).searchParams,
  );
}

test('an address with a title is a page', async () => {
  expect(await receiveShare({ text: PAGE_URL, title: 'C++ & more' })).toEqual({
    url: PAGE_URL,
    title: 'C++ & more',
  });
});

test('a title that the text repeats appears once', async () => {
  expect(
    await receiveShare({
      text: `Soup recipe\n${PAGE_URL}`,
      title: 'Soup recipe',
    }),
  ).toEqual({
    url: PAGE_URL,
    title: 'Soup recipe',
  });
});

test('other words before the address are kept', async () => {
  expect(
    await receiveShare({ text: `Try this ${PAGE_URL}`, title: 'Soup' }),
  ).toEqual({
    url: PAGE_URL,
    title: 'Soup',
    text: 'Try this',
  });
});

test('selected text that ends with an address stays text', async () => {
  const params = { text: `Read ${PAGE_URL}` };
  expect(await receiveShare(params)).toEqual(params);
});

test('text with a title and no address stays text', async () => {
  const params = { text: 'Buy milk', title: 'Note' };
  expect(await receiveShare(params)).toEqual(params);
});

test('a link that arrives while the app runs is converted too', () => {
  const listener = jest.fn();
  incomingLinks.subscribe(listener);
  const [, emitUrl] = jest.mocked(Linking.addEventListener).mock.lastCall!;

  emitUrl({ url: 'checkline://capture?text=https%3A%2F%2Fa.example&title=A' });

  expect(listener).toHaveBeenCalledWith(
    'checkline://capture?url=https%3A%2F%2Fa.example&title=A',
  );
});
