// Proves what can be proved without a phone's SDK: both bundles compile, and the native projects are set up safely.
import assert from 'node:assert/strict';
import { cpSync, existsSync, mkdtempSync, readdirSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { expoEnv, root, run } from './steps/step.mjs';

const HERMES_MAGIC = 'c61fbc03c103191f';

const scratch = mkdtempSync(join(tmpdir(), 'organizer-phone-'));
process.on('exit', () => rmSync(scratch, { recursive: true, force: true }));
const read = (...path: string[]) => readFileSync(join(scratch, ...path), 'utf8');

// Hermes' compiler is shipped for x64 only on Linux.
const hasHermes = process.arch === 'x64' || process.platform !== 'linux';
if (!hasHermes)
  console.warn('Hermes has no compiler for this machine, so the bundles are checked as JavaScript only.');
run(`npx expo export -p ios -p android ${hasHermes ? '' : '--no-bytecode'} --output-dir ../../dist/phone`, {
  cwd: 'apps/mobile',
  env: expoEnv,
});
const { fileMetadata } = JSON.parse(readFileSync(join(root, 'dist/phone/metadata.json'), 'utf8'));
for (const platform of ['ios', 'android']) {
  const bundle = readFileSync(join(root, 'dist/phone', fileMetadata[platform].bundle));
  assert.equal(
    bundle.toString('hex', 0, 8) === HERMES_MAGIC,
    hasHermes,
    `the ${platform} bundle is Hermes bytecode`,
  );
}

// In a copy, because prebuild rewrites package.json.
for (const name of ['app.json', 'package.json', 'assets', 'plugins'])
  cpSync(join(root, 'apps/mobile', name), join(scratch, name), { recursive: true });
symlinkSync(join(root, 'node_modules'), join(scratch, 'node_modules'), 'junction');
// Expo takes a relative path for the name of a repository.
const template = join(root, 'node_modules/expo/template.tgz');
run(`npx expo prebuild --no-install --template "${template}"`, {
  cwd: scratch,
  env: { ...expoEnv, CI: '1' },
});

const manifest = read('android/app/src/main/AndroidManifest.xml');
// The build adds each library's permissions to the app's, unless the app's manifest removes them.
const libraryManifests = Object.keys(
  JSON.parse(readFileSync(join(root, 'package-lock.json'), 'utf8')).packages,
)
  .map((library) => join(root, library, 'android/src/main/AndroidManifest.xml'))
  .filter((path) => existsSync(path))
  .map((path) => readFileSync(path, 'utf8'));
const permissions = new Set<string>();
for (const [tag, name = ''] of [...libraryManifests, manifest]
  .join()
  .matchAll(/<uses-permission[^>]*android:name="[\w.]+\.(\w+)"[^>]*>/g)) {
  if (tag.includes('"remove"')) permissions.delete(name);
  else permissions.add(name);
}
assert.deepEqual([...permissions].sort(), [
  'ACCESS_NETWORK_STATE',
  'CAMERA',
  // expo-screen-capture, which hides the app in the switcher, uses it as soon as it is loaded.
  'DETECT_SCREEN_CAPTURE',
  'INTERNET',
  'POST_NOTIFICATIONS',
  'RECEIVE_BOOT_COMPLETED',
  'USE_BIOMETRIC',
  'USE_FINGERPRINT',
]);
assert.match(manifest, /android:allowBackup="false"/);
// From Android 12, a move to a new phone ignores allowBackup. These rules leave out all files and the keys.
assert.match(manifest, /android:dataExtractionRules="@xml\/secure_store_data_extraction_rules"/);
assert.match(manifest, /android:scheme="assetorganizer"/);
assert.match(read('android/gradle.properties'), /expo\.sqlite\.useSQLCipher=true/);
for (const picture of [
  'mipmap-xxxhdpi/ic_launcher_foreground.webp',
  'drawable-xxxhdpi/splashscreen_logo.png',
]) {
  assert(existsSync(join(scratch, 'android/app/src/main/res', picture)), picture);
}

const app = 'ios/PersonalAssetOrganizer';
assert.deepEqual(
  read(app, 'Info.plist')
    .match(/\w+UsageDescription/g)
    ?.sort(),
  ['NSCameraUsageDescription', 'NSFaceIDUsageDescription', 'NSPhotoLibraryUsageDescription'],
);
assert.match(read(app, 'AppDelegate.swift'), /isExcludedFromBackup = true/);
assert.doesNotMatch(read(app, 'PersonalAssetOrganizer.entitlements'), /<key>/);
assert.equal(JSON.parse(read('ios/Podfile.properties.json'))['expo.sqlite.useSQLCipher'], 'true');
assert.match(read(`${app}.xcodeproj/project.pbxproj`), /TARGETED_DEVICE_FAMILY = "1,2"/);
for (const pictures of ['AppIcon.appiconset', 'SplashScreenLogo.imageset']) {
  assert(
    readdirSync(join(scratch, app, 'Images.xcassets', pictures)).some((name) => name.endsWith('.png')),
    pictures,
  );
}

console.log('Both phone bundles build, and both native projects are set up as expected.');
