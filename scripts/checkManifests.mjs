// Generates the native projects in a temporary copy, which needs no SDK, and checks their manifests.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { cpSync, existsSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

const INTERNET = 'android.permission.INTERNET';
const projectDirectory = mkdtempSync(path.join(tmpdir(), 'dockslip-prebuild-'));
process.once('exit', () => rmSync(projectDirectory, { recursive: true }));

function runExpoTool(name, ...args) {
  return execFileSync('npx', [name, ...args], {
    cwd: projectDirectory,
    env: { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    encoding: 'utf8',
  });
}

function readProjectFile(filePath) {
  return readFileSync(path.resolve(projectDirectory, filePath), 'utf8');
}

/** Returns the permissions left once Gradle's manifest merger has applied the removals. */
function mergePermissions(manifests) {
  const elements = manifests.join('').match(/<uses-permission[^>]*>/g);
  const getName = (element) => element.match(/android:name="([^"]+)"/)[1];
  const removedNames = elements.filter((element) => element.includes('"remove"')).map(getName);
  return [...new Set(elements.map(getName))].filter((name) => !removedNames.includes(name));
}

/** The manifests of the autolinked libraries, which the merger adds to the app's. */
function readLibraryManifests() {
  const readAutolinking = (command) =>
    JSON.parse(runExpoTool('expo-modules-autolinking', command, '--platform', 'android', '--json'));
  const manifestPaths = [
    ...readAutolinking('resolve').modules.flatMap(({ projects }) => projects),
    ...Object.values(readAutolinking('react-native-config').dependencies).map(
      ({ platforms }) => platforms.android,
    ),
  ].map(({ sourceDir }) => path.join(sourceDir, 'src/main/AndroidManifest.xml'));
  return manifestPaths.filter(existsSync).map(readProjectFile);
}

for (const name of ['app.json', 'package.json', 'assets', 'plugins']) {
  cpSync(name, path.join(projectDirectory, name), { recursive: true });
}
symlinkSync(path.resolve('node_modules'), path.join(projectDirectory, 'node_modules'));
runExpoTool(
  'expo',
  'prebuild',
  '--no-install',
  '--template',
  path.resolve('node_modules/expo/template.tgz'),
);

const readManifest = (sourceSet) =>
  readProjectFile(`android/app/src/${sourceSet}/AndroidManifest.xml`);
const libraryManifests = readLibraryManifests();
const listPermissions = (buildType) =>
  mergePermissions([readManifest(buildType), readManifest('main'), ...libraryManifests]);

assert.deepEqual(listPermissions('release'), [], 'The release build requests permissions');
assert.ok(listPermissions('debug').includes(INTERNET), 'The debug build lacks INTERNET');
assert.match(readManifest('main'), /android:allowBackup="false"/);
assert.match(
  readProjectFile('android/app/src/main/res/values/strings.xml'),
  /name="ExpoLocalization_supportsRTL"[^>]*>false</,
  'A right-to-left language would mirror the layout',
);
console.log(
  `android: no release permission (${libraryManifests.length} library manifests), no backup`,
);

const infoPlist = readProjectFile('ios/Dockslip/Info.plist');
assert.match(infoPlist, /ITSAppUsesNonExemptEncryption<\/key>\s*<false\/>/);
// An app built with Xcode 27 crashes at launch without the scene life cycle.
assert.match(infoPlist, /UIApplicationSceneManifest[^]*EXExpoAppSceneDelegate/);
assert.match(readProjectFile('ios/Dockslip/AppDelegate.swift'), /ExpoReactNativeFactoryProvider/);
assert.doesNotMatch(infoPlist, /UsageDescription/);
assert.match(
  readProjectFile('ios/Dockslip/PrivacyInfo.xcprivacy'),
  /NSPrivacyTracking<\/key>\s*<false\/>/,
);
console.log('ios: no permission prompt, no tracking, exempt encryption, scene life cycle');
