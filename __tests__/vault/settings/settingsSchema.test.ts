import fc from 'fast-check';
import {
  parseSettings,
  serializeSettings,
  validateSettings,
} from '../../../src/vault/settings/settingsSchema';
import { VaultError } from '../../../src/vault/VaultError';

test('missing keys get their defaults', () => {
  expect(validateSettings({ views: [{ name: 'All' }] })).toEqual({
    version: 1,
    includeFolders: [],
    excludeDirectories: [],
    globalFilter: null,
    defaultFormat: 'emoji',
    capture: {
      mode: 'daily',
      dailyFolder: '',
      dailyPattern: 'YYYY-MM-DD',
      heading: 'Tasks',
      inboxPath: 'Inbox.md',
    },
    views: [
      {
        id: 'All',
        name: 'All',
        mode: 'conditions',
        combinator: 'all',
        conditions: [],
        query: null,
        sort: [],
        groupBy: null,
      },
    ],
  });
});

test('a byte order mark and CRLF make no difference', () => {
  const content = serializeSettings(
    validateSettings({ globalFilter: '#task' }),
  );
  expect(parseSettings(`\uFEFF${content.replaceAll('\n', '\r\n')}`)).toEqual(
    parseSettings(content),
  );
});

test('stray spaces, slashes, capitals and decomposed accents make no difference', () => {
  expect(
    validateSettings({
      includeFolders: [' /Cafe\u0301/ '],
      globalFilter: ' #task ',
      defaultFormat: ' Dataview',
      capture: { dailyFolder: 'Daily/', heading: ' ' },
    }),
  ).toEqual(
    validateSettings({
      includeFolders: ['Café'],
      globalFilter: '#task',
      defaultFormat: 'dataview',
      capture: { dailyFolder: 'Daily', heading: null },
    }),
  );
});

test('a view with a query and no mode is a query view', () => {
  const { views } = validateSettings({
    views: [{ name: 'Open', query: 'not done' }],
  });
  expect(views[0]?.mode).toBe('query');
});

test('views with the same id get distinct ids', () => {
  const view = { id: 'a', name: 'Copy' };
  expect(
    validateSettings({ views: [view, view] }).views.map(({ id }) => id),
  ).toEqual(['a', 'a-2']);
});

test.each([
  ['includeFolders.0', { includeFolders: ['../Private'] }],
  ['capture.dailyFolder', { capture: { dailyFolder: 'Daily/../..' } }],
  ['capture.dailyPattern', { capture: { dailyPattern: '../YYYY' } }],
  ['capture.inboxPath', { capture: { inboxPath: '~/Inbox.md' } }],
])('a path in %s that leaves the vault is rejected', (key, settings) => {
  expect(() => validateSettings(settings)).toThrow(
    expect.objectContaining({ code: 'settings_path_invalid', key }),
  );
});

test('an invalid value is reported with its key', () => {
  const views = [
    { name: 'A', conditions: [{ field: 'due', operator: 'near' }] },
  ];
  expect(() => validateSettings({ views })).toThrow(
    expect.objectContaining({
      code: 'settings_invalid',
      key: 'views.0.conditions.0.operator',
    }),
  );
});

test.each(['', '{"views": [', '[]', 'null', '\0\0\0\0'])(
  'the content %j is invalid',
  content => {
    expect(() => parseSettings(content)).toThrow(
      expect.objectContaining({ code: 'settings_invalid' }),
    );
  },
);

test('an unreadable file of a newer version is not called invalid', () => {
  expect(() => validateSettings({ version: 2, views: {} })).toThrow(
    expect.objectContaining({ code: 'settings_too_new' }),
  );
});

test('any JSON is either refused or stable when saved and read again', () => {
  const keys = fc.constantFrom(
    'version',
    'includeFolders',
    'globalFilter',
    'capture',
    'views',
    'other',
  );
  fc.assert(
    fc.property(fc.dictionary(keys, fc.jsonValue(), { maxKeys: 2 }), value => {
      let content;
      try {
        content = serializeSettings(validateSettings(value));
      } catch (error) {
        expect(error).toBeInstanceOf(VaultError);
        return;
      }
      expect(JSON.parse(serializeSettings(parseSettings(content)))).toEqual(
        JSON.parse(content),
      );
    }),
  );
});

test('names in any letter case, plurals and numbers read as the clean values', () => {
  const view = {
    id: 1,
    name: 2027,
    conditions: [{ field: 'Tags', operator: 'includes', value: 2027 }],
    sort: [{ key: 'Due' }, { key: 'futureKey' }],
    groupBy: 'Folder',
  };
  expect(validateSettings({ views: [view] }).views).toMatchObject([
    {
      id: '1',
      name: '2027',
      conditions: [{ field: 'tag', value: '2027' }],
      sort: [{ key: 'due' }, { key: 'futureKey' }],
      groupBy: 'folder',
    },
  ]);
});
