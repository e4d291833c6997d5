const assert = require('node:assert/strict');
const { execFileSync } = require('node:child_process');
const fs = require('node:fs');
const os = require('node:os');
const path = require('node:path');
const { describe, it } = require('node:test');

const { AndroidConfig } = require('expo/config-plugins');

const EXPO_CLI = require.resolve('expo/bin/cli');
const PREBUILD_INPUTS = ['app.config.ts', 'package.json', 'assets', 'plugins', 'src/shared/theme'];

function runExpo(args, { variant = '', cwd = '.' } = {}) {
  const env = { ...process.env, APP_VARIANT: variant, EXPO_OFFLINE: '1' };
  return execFileSync(process.execPath, [EXPO_CLI, ...args], { cwd, env, encoding: 'utf8' });
}

function introspectConfig(variant) {
  const config = JSON.parse(runExpo(['config', '--type', 'introspect', '--json'], { variant }));
  const { android, ios } = config._internal.modResults;
  return { manifest: android.manifest.manifest, infoPlist: ios.infoPlist };
}

function listPermissions(manifest, { isRemoved }) {
  return (manifest['uses-permission'] ?? [])
    .filter(({ $ }) => ($['tools:node'] === 'remove') === isRemoved)
    .map(({ $ }) => $['android:name']);
}

/** Returns the permissions that Gradle would merge in from installed libraries. */
async function listLibraryPermissions() {
  const manifestPaths = Object.keys(require('../../package-lock.json').packages)
    .filter((directory) => directory.startsWith('node_modules'))
    .map((directory) => path.join(directory, 'android/src/main/AndroidManifest.xml'))
    .filter((manifestPath) => fs.existsSync(manifestPath));
  const documents = await Promise.all(
    manifestPaths.map(AndroidConfig.Manifest.readAndroidManifestAsync),
  );
  return documents.flatMap(({ manifest }) => listPermissions(manifest, { isRemoved: false }));
}

describe('release configuration', () => {
  const { manifest, infoPlist } = introspectConfig('');

  it('requests no Android permission', () => {
    assert.deepEqual(listPermissions(manifest, { isRemoved: false }), []);
  });

  it('removes every Android permission that a library requests', async () => {
    const libraryPermissions = await listLibraryPermissions();
    const removedPermissions = listPermissions(manifest, { isRemoved: true });

    assert.ok(libraryPermissions.includes('android.permission.INTERNET'));
    assert.deepEqual(
      libraryPermissions.filter((name) => !removedPermissions.includes(name)),
      [],
    );
  });

  it('disables Android cloud backup', () => {
    assert.equal(manifest.application[0].$['android:allowBackup'], 'false');
  });

  it('declares no iOS permission', () => {
    assert.deepEqual(
      Object.keys(infoPlist).filter((key) => key.endsWith('UsageDescription')),
      [],
    );
  });

  it('excludes the iOS database from backup before React Native starts', (context) => {
    const projectDirectory = fs.mkdtempSync(path.join(os.tmpdir(), 'ginti-prebuild-'));
    context.after(() => fs.rmSync(projectDirectory, { recursive: true }));
    for (const input of PREBUILD_INPUTS) {
      fs.cpSync(input, path.join(projectDirectory, input), { recursive: true });
    }
    fs.symlinkSync(path.resolve('node_modules'), path.join(projectDirectory, 'node_modules'));

    runExpo(['prebuild', '--platform', 'ios', '--no-install'], { cwd: projectDirectory });

    assert.match(
      fs.readFileSync(path.join(projectDirectory, 'ios/Ginti/AppDelegate.swift'), 'utf8'),
      /didFinishLaunchingWithOptions.*"SQLite".*isExcludedFromBackup = true.*ReactNativeDelegate\(\)/s,
    );
  });
});

describe('development configuration', () => {
  it('requests only INTERNET', () => {
    const { manifest } = introspectConfig('development');

    assert.deepEqual(listPermissions(manifest, { isRemoved: false }), [
      'android.permission.INTERNET',
    ]);
  });
});
