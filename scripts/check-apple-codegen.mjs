// Runs React Native's codegen and compares its output with the Objective-C++
// module, which no compiler on Linux can check.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import fs from 'node:fs';

const OUTPUT_DIRECTORY = 'build/codegen-ios';
const GENERATED_DIRECTORY = `${OUTPUT_DIRECTORY}/build/generated/ios/ReactCodegen`;

function readCollapsedText(file) {
  return fs.readFileSync(file, 'utf8').replace(/\s+/g, ' ');
}

execFileSync(process.execPath, [
  'node_modules/react-native/scripts/generate-codegen-artifacts.js',
  ...['--path', '.', '--targetPlatform', 'ios'],
  ...['--outputPath', OUTPUT_DIRECTORY],
]);

const header = readCollapsedText(
  `${GENERATED_DIRECTORY}/ChecklineSpecs/ChecklineSpecs.h`,
);
const implementation = readCollapsedText(
  'ios/Checkline/ReactNative/CLSystemModule.mm',
);

const [protocol] = header.match(/@protocol NativeSystemIOSSpec.*?@end/);
const signatures = protocol.match(/- \([^;]+/g);
for (const signature of signatures) {
  assert.ok(
    implementation.includes(`${signature} {`),
    `CLSystemModule.mm does not implement ${signature}`,
  );
}
assert.deepEqual(
  implementation.match(/emitOn\w+/g),
  header.match(/emitOn\w+/g),
);
assert.match(
  readCollapsedText(`${GENERATED_DIRECTORY}/RCTModuleProviders.mm`),
  /@"NativeSystemIOS": @"CLSystemModule"/,
);
console.log(`CLSystemModule.mm implements ${signatures.length} spec methods.`);
