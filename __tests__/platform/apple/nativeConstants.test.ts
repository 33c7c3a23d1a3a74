import fs from 'node:fs';
import path from 'node:path';
import { native } from '../../../src/i18n/en/native';
import { PRODUCT_ID } from '../../../src/platform/billing/storeProduct';
import { darkColors, lightColors } from '../../../src/theme/colors';
import { fonts } from '../../../src/theme/typography';
import { FILE_ERROR_CODES } from '../../../src/vault/VaultError';

jest.mock('react-native-iap', () => ({}));

const KIT_DIRECTORY = 'ChecklineKit/Sources/ChecklineKit';

function readText(file) {
  return fs.readFileSync(path.join(__dirname, '../../../ios', file), 'utf8');
}

function findMatches(file, pattern) {
  return [...readText(file).matchAll(pattern)].map(match => match.at(-1));
}

test.each(findMatches('Shared/Theme.swift', /Color\("(\w+)"\)/g))(
  'the asset catalog has the theme colour %s',
  name => {
    const { colors } = JSON.parse(
      readText(`Shared/Theme.xcassets/${name}.colorset/Contents.json`),
    );
    const hexColors = colors.map(({ color: { components } }) =>
      `#${components.red}${components.green}${components.blue}`.replaceAll(
        '0x',
        '',
      ),
    );
    expect(hexColors).toEqual([lightColors[name], darkColors[name]]);
  },
);

test('the app registers each font of the theme', () => {
  expect(findMatches('Checkline/Info.plist', /([\w-]+)\.ttf/g).sort()).toEqual(
    Object.values(fonts).sort(),
  );
});

test('Swift decodes exactly the native strings', () => {
  expect(
    findMatches(`${KIT_DIRECTORY}/Models/NativeStrings.swift`, /let (\w+)/g),
  ).toEqual(Object.keys(native));
});

test('Swift throws exactly the file error codes', () => {
  expect(
    findMatches(
      `${KIT_DIRECTORY}/Files/FileError.swift`,
      /^ {2}case (?:\w+ = ")?(\w+)/gm,
    ),
  ).toEqual(FILE_ERROR_CODES);
});

test.each(['Checkline.xcconfig', 'Checkline.storekit'])(
  '%s names the subscription that the app sells',
  file => {
    expect(readText(`Configuration/${file}`)).toContain(PRODUCT_ID);
  },
);
