// Finds, without the Android SDK, faults that would fail the resource compiler or
// show only on a device, and values that have diverged from the shared sources.
import { execFileSync } from 'node:child_process';
import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { basename, dirname, join, parse } from 'node:path';
import { darkColors, lightColors, type ColorName } from '../src/theme/colors';

const MAIN_DIRECTORY = 'android/app/src/main';
const RESOURCE_DIRECTORY = join(MAIN_DIRECTORY, 'res');
const MANIFEST_PATH = join(MAIN_DIRECTORY, 'AndroidManifest.xml');

const resourcePaths = readdirSync(RESOURCE_DIRECTORY).flatMap(directory =>
  readdirSync(join(RESOURCE_DIRECTORY, directory)).map(name =>
    join(RESOURCE_DIRECTORY, directory, name),
  ),
);
const xmlPaths = [MANIFEST_PATH, ...resourcePaths].filter(path =>
  path.endsWith('.xml'),
);

function evaluateXPath(path: string, expression: string): string {
  return execFileSync('xmllint', ['--xpath', expression, path], {
    encoding: 'utf8',
  }).trim();
}

function findMatches(path: string, pattern: RegExp): string[][] {
  return [...readFileSync(path, 'utf8').matchAll(pattern)].map(match =>
    match.slice(1),
  );
}

/** Names such as `string/app_name`. */
function getResourceNames(path: string): string[] {
  const [resourceType] = basename(dirname(path)).split('-');
  if (resourceType !== 'values') return [`${resourceType}/${parse(path).name}`];
  return findMatches(path, /<(color|string|style) name="([^"]+)"/g).map(
    groups => groups.join('/'),
  );
}

function checkReferences(): string[] {
  const definedNames = resourcePaths
    .filter(path => !path.includes('-night'))
    .flatMap(getResourceNames);
  const referencedNames = xmlPaths.flatMap(path =>
    findMatches(path, /[">]@(\w+\/[\w.]+)/g).flat(),
  );
  return [
    ...referencedNames
      .filter(name => !definedNames.includes(name))
      .map(name => `@${name} has no default definition`),
    ...resourcePaths
      .flatMap(getResourceNames)
      .filter(name => !referencedNames.includes(name))
      .map(name => `@${name} is unused`),
  ];
}

function checkClassNames(): string[] {
  const pattern =
    /android:(?:name|configure|targetClass)="(?:app\.checkline)?(\.[\w.]+)"/g;
  return xmlPaths
    .flatMap(path => findMatches(path, pattern).flat())
    .map(name => `app/checkline${name.replaceAll('.', '/')}.kt`)
    .filter(path => !existsSync(join(MAIN_DIRECTORY, 'java', path)))
    .map(path => `${path} is named in XML but does not exist`);
}

function checkManifest(): string[] {
  const attribute = (name: string) => `@*[local-name()="${name}"]`;
  const violationsByMessage = {
    'a component with an intent filter lacks android:exported': `//*[intent-filter][not(${attribute('exported')})]`,
    'a receiver is exported': `//receiver[${attribute('exported')}="true"]`,
    'a permission other than BILLING is requested': `//uses-permission[not(${attribute('node')}="remove")][${attribute('name')}!="com.android.vending.BILLING"]`,
    'backup is not disabled': `//application[not(${attribute('allowBackup')}="false" and ${attribute('dataExtractionRules')})]`,
  };
  return Object.entries(violationsByMessage)
    .filter(
      ([, nodes]) => evaluateXPath(MANIFEST_PATH, `count(${nodes})`) !== '0',
    )
    .map(([message]) => `AndroidManifest.xml: ${message}`);
}

function checkColors(
  directory: string,
  palette: Record<ColorName, string>,
): string[] {
  const path = join(RESOURCE_DIRECTORY, directory, 'colors.xml');
  return findMatches(path, /<color name="(?:icon_)?(\w+)">(.*)</g).flatMap(
    ([name = '', value]) => {
      const token = name.replace(/_(.)/g, (_, letter: string) =>
        letter.toUpperCase(),
      );
      const expectedValue = palette[token as ColorName];
      return value === expectedValue
        ? []
        : `${path}: ${name} is ${value}, expected ${expectedValue}`;
    },
  );
}

function checkIcon(name: string): string[] {
  const path = join(RESOURCE_DIRECTORY, 'drawable', name);
  const expectedData = findMatches('assets/icon/icon.svg', / d="([^"]+)"/g);
  const actualData = findMatches(path, /pathData="([^"]+)"/g);
  return actualData.join('') === expectedData.join('')
    ? []
    : [`${path}: pathData differs from assets/icon/icon.svg`];
}

execFileSync('xmllint', [
  '--noout',
  ...xmlPaths,
  'android/app/src/debug/AndroidManifest.xml',
]);

const errors = [
  ...checkReferences(),
  ...checkClassNames(),
  ...checkManifest(),
  ...checkColors('values', lightColors),
  ...checkColors('values-night', darkColors),
  ...checkIcon('ic_launcher_foreground.xml'),
  ...checkIcon('ic_tile.xml'),
];
if (errors.length > 0) {
  console.error(errors.join('\n'));
  process.exit(1);
}
console.log(`Checked the manifest and ${resourcePaths.length} resource files.`);
