// Usage: node repair-catalyst-frameworks.js POD_DIRECTORY
//
// React Native's prebuilt Mac Catalyst frameworks have a flat or half-versioned
// layout, which codesign rejects:
// https://github.com/facebook/react-native/issues/55540
const fs = require('node:fs');
const path = require('node:path');

function findCatalystFrameworks(directory) {
  return fs
    .readdirSync(directory, { withFileTypes: true })
    .filter(entry => entry.isDirectory())
    .flatMap(({ name }) => {
      const child = path.join(directory, name);
      if (!name.endsWith('.framework')) return findCatalystFrameworks(child);
      return directory.endsWith('-maccatalyst') ? [child] : [];
    });
}

function replaceWithLink(linkPath, target) {
  fs.rmSync(linkPath, { recursive: true, force: true });
  fs.symlinkSync(target, linkPath);
}

/** The loader looks for the version in the binary's install name, if it has one. */
function readInstallNameVersion(framework, binaryName) {
  const binary = fs.readFileSync(path.join(framework, binaryName));
  const prefix = `${binaryName}.framework/Versions/`;
  const index = binary.indexOf(prefix);
  if (index === -1) return undefined;
  const start = index + prefix.length;
  return binary.toString('ascii', start, binary.indexOf('/', start));
}

function repairFramework(framework) {
  const binaryName = path.basename(framework, '.framework');
  const versionsDirectory = path.join(framework, 'Versions');
  fs.mkdirSync(versionsDirectory, { recursive: true });
  const version =
    fs.readdirSync(versionsDirectory).find(name => name !== 'Current') ??
    readInstallNameVersion(framework, binaryName) ??
    'A';
  const contentDirectory = path.join(versionsDirectory, version);
  const resourcesDirectory = path.join(contentDirectory, 'Resources');
  fs.mkdirSync(resourcesDirectory, { recursive: true });

  const linkedNames = [binaryName, 'Headers', 'Modules', 'Resources'];
  for (const entry of fs.readdirSync(framework, { withFileTypes: true })) {
    if (entry.name === 'Versions' || entry.isSymbolicLink()) continue;
    const source = path.join(framework, entry.name);
    const parent = linkedNames.includes(entry.name)
      ? contentDirectory
      : resourcesDirectory;
    fs.cpSync(source, path.join(parent, entry.name), { recursive: true });
    fs.rmSync(source, { recursive: true });
  }

  replaceWithLink(path.join(versionsDirectory, 'Current'), version);
  for (const name of linkedNames) {
    if (fs.existsSync(path.join(contentDirectory, name))) {
      replaceWithLink(path.join(framework, name), `Versions/Current/${name}`);
    }
  }
}

findCatalystFrameworks(process.argv[2]).forEach(repairFramework);
