// Checks what Xcode would report at build time about the project's files.
import assert from 'node:assert/strict';
import fs from 'node:fs';
import path from 'node:path';
import { parse } from '@bacons/xcode/json';

const IOS_DIRECTORY = path.resolve(import.meta.dirname, '../ios');
const TARGET_DIRECTORIES = {
  Checkline: ['Checkline', 'Shared'],
  ChecklineWidgets: ['ChecklineWidgets', 'Shared'],
  ChecklineShare: ['ChecklineShare'],
  ChecklineMenuBar: ['ChecklineMenuBar'],
};
const OBJECT_ID = /\b[0-9A-F]{24}\b/g;

function readText(file) {
  return fs.readFileSync(path.join(IOS_DIRECTORY, file), 'utf8');
}

function assertFileExists(file, referrer) {
  assert.ok(
    fs.existsSync(path.join(IOS_DIRECTORY, file)),
    `${referrer} references the missing file ios/${file}`,
  );
}

function listSourceFiles(directory) {
  return fs
    .readdirSync(path.join(IOS_DIRECTORY, directory), { recursive: true })
    .filter(file => /\.(swift|mm)$/.test(file))
    .map(file => path.join(directory, file));
}

const { objects, rootObject } = parse(
  readText('Checkline.xcodeproj/project.pbxproj'),
);
const project = objects[rootObject];

/** Returns `[id, path]` for the files below a group, except build products. */
function resolveFiles(id, parentPath) {
  const { sourceTree, path: ownPath = '', children } = objects[id];
  if (sourceTree === 'BUILT_PRODUCTS_DIR' || ownPath === 'Pods') return [];
  const basePath = sourceTree === 'SOURCE_ROOT' ? '' : parentPath;
  const resolvedPath = path.join(basePath, ownPath);
  return children
    ? children.flatMap(childId => resolveFiles(childId, resolvedPath))
    : [[id, resolvedPath]];
}

const pathsById = new Map(resolveFiles(project.mainGroup, ''));

function getBuildFileIds(target, phaseType) {
  return target.buildPhases
    .map(id => objects[id])
    .filter(phase => phase.isa === phaseType)
    .flatMap(phase => phase.files.map(id => objects[id].fileRef));
}

function getBuildFilePaths(target, phaseType) {
  return getBuildFileIds(target, phaseType).map(id => pathsById.get(id));
}

function checkReferences() {
  const scheme = readText(
    'Checkline.xcodeproj/xcshareddata/xcschemes/Checkline.xcscheme',
  );
  for (const id of (JSON.stringify(objects) + scheme).match(OBJECT_ID)) {
    assert.ok(id in objects, `The project has no object with the id ${id}`);
  }
  for (const file of pathsById.values()) assertFileExists(file, 'The project');
}

function checkSources(target) {
  const compiledFiles = getBuildFilePaths(target, 'PBXSourcesBuildPhase');
  for (const file of TARGET_DIRECTORIES[target.name].flatMap(listSourceFiles)) {
    assert.ok(
      compiledFiles.includes(file),
      `The target ${target.name} does not compile ios/${file}`,
    );
  }
}

function checkSettings(target) {
  const resourceNames = getBuildFilePaths(target, 'PBXResourcesBuildPhase').map(
    file => path.basename(file),
  );
  for (const id of objects[target.buildConfigurationList].buildConfigurations) {
    const settings = objects[id].buildSettings;
    for (const [name, value] of Object.entries(settings)) {
      if (/^(INFOPLIST_FILE|CODE_SIGN_ENTITLEMENTS)/.test(name)) {
        assertFileExists(value, `${name} of ${target.name}`);
      }
    }
    const fonts = readText(settings.INFOPLIST_FILE).match(/[\w-]+\.ttf/g) ?? [];
    const needsEngine = target.packageProductDependencies !== undefined;
    for (const name of needsEngine ? [...fonts, 'engine.js'] : fonts) {
      assert.ok(
        resourceNames.includes(name),
        `The target ${target.name} does not copy the resource ${name}`,
      );
    }
  }
}

function checkEmbedding(app, otherTargets) {
  const embeddedIds = getBuildFileIds(app, 'PBXCopyFilesBuildPhase');
  for (const target of otherTargets) {
    assert.ok(
      embeddedIds.includes(target.productReference),
      `The app does not embed ${target.name}`,
    );
  }
}

const targets = project.targets
  .map(id => objects[id])
  .filter(target => target.isa === 'PBXNativeTarget');
assert.deepEqual(
  targets.map(target => target.name),
  Object.keys(TARGET_DIRECTORIES),
);
checkReferences();
targets.forEach(checkSources);
targets.forEach(checkSettings);
checkEmbedding(targets[0], targets.slice(1));
console.log(`${targets.length} targets and ${pathsById.size} files are valid.`);
