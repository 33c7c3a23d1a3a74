// Builds the release bundle of each platform, compiles it to Hermes bytecode,
// and fails if it contains development or test code.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync } from 'node:fs';
import { relative, resolve } from 'node:path';

const OUTPUT_DIRECTORY = 'build/bundles';
const FORBIDDEN_SOURCE_PATTERN =
  /^(dev|test|e2e|benchmark|__tests__|node_modules\/(react-native-web|react-dom))\//;

mkdirSync(OUTPUT_DIRECTORY, { recursive: true });

for (const platform of ['ios', 'android']) {
  const bundlePath = `${OUTPUT_DIRECTORY}/${platform}.js`;
  const sourceMapPath = `${bundlePath}.map`;
  execFileSync(
    'node_modules/.bin/react-native',
    [
      'bundle',
      `--platform=${platform}`,
      '--dev=false',
      '--entry-file=index.js',
      `--bundle-output=${bundlePath}`,
      `--sourcemap-output=${sourceMapPath}`,
    ],
    { stdio: 'inherit' },
  );

  const { sections } = JSON.parse(readFileSync(sourceMapPath, 'utf8'));
  const sources = sections.flatMap(section => section.map.sources);
  const sourcePaths = sources.map(source => relative('.', resolve(source)));
  assert.ok(
    sourcePaths.includes('App.tsx'),
    `${sourceMapPath} does not list App.tsx`,
  );
  assert.deepEqual(
    sourcePaths.filter(path => FORBIDDEN_SOURCE_PATTERN.test(path)),
    [],
    `The ${platform} release bundle contains development or test code`,
  );

  // hermes-compiler ships no Linux binary for Arm.
  if (process.arch === 'x64') {
    execFileSync(
      'node_modules/hermes-compiler/hermesc/linux64-bin/hermesc',
      [
        '-emit-binary',
        '-w',
        '-out',
        `${OUTPUT_DIRECTORY}/${platform}.hbc`,
        bundlePath,
      ],
      { stdio: 'inherit' },
    );
  }
  console.log(
    `${platform}: ${sourcePaths.length} modules, none from development or tests`,
  );
}
