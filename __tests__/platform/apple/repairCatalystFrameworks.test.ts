import { execFileSync } from 'node:child_process';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';

const SCRIPT_PATH = path.join(
  __dirname,
  '../../../ios/scripts/repair-catalyst-frameworks.js',
);
const CATALYST_SLICE = 'ios-arm64_x86_64-maccatalyst';

let podDirectory;

beforeEach(() => {
  podDirectory = fs.mkdtempSync(path.join(os.tmpdir(), 'checkline-pod-'));
});
afterEach(() => fs.rmSync(podDirectory, { recursive: true }));

function createFramework(slice, contentsByPath) {
  const framework = path.join(
    podDirectory,
    `Core.xcframework/${slice}/Core.framework`,
  );
  for (const [file, content] of Object.entries(contentsByPath)) {
    const filePath = path.join(framework, file);
    fs.mkdirSync(path.dirname(filePath), { recursive: true });
    fs.writeFileSync(filePath, content);
  }
  return framework;
}

function runRepair() {
  execFileSync(process.execPath, [SCRIPT_PATH, podDirectory]);
}

function readLink(framework, file) {
  return fs.readlinkSync(path.join(framework, file));
}

test('a flat framework gets the versioned layout, also when repaired twice', () => {
  const framework = createFramework(CATALYST_SLICE, {
    Core: 'binary',
    'Info.plist': 'plist',
  });
  runRepair();
  runRepair();
  expect(fs.readdirSync(framework)).toEqual(['Core', 'Resources', 'Versions']);
  expect(readLink(framework, 'Core')).toBe('Versions/Current/Core');
  expect(fs.readdirSync(`${framework}/Resources`)).toEqual(['Info.plist']);
});

test('the version is that of the install name', () => {
  const framework = createFramework(CATALYST_SLICE, {
    Core: '\0@rpath/Core.framework/Versions/1/Core\0',
  });
  runRepair();
  expect(readLink(framework, 'Versions/Current')).toBe('1');
});

test('copies in place of symbolic links become links', () => {
  const framework = createFramework(CATALYST_SLICE, {
    Core: 'binary',
    'Versions/B/Core': 'binary',
    'Versions/Current/Core': 'binary',
  });
  runRepair();
  expect(readLink(framework, 'Versions/Current')).toBe('B');
  expect(readLink(framework, 'Core')).toBe('Versions/Current/Core');
});

test('an iOS framework stays flat', () => {
  const framework = createFramework('ios-arm64', { Core: 'binary' });
  runRepair();
  expect(fs.readdirSync(framework)).toEqual(['Core']);
});
