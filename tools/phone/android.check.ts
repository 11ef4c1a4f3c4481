import assert from 'node:assert/strict';
import { existsSync, readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';

import { AndroidConfig } from 'expo/config-plugins';

import { resolveAutolinking } from './autolinking';
import { prebuildProject } from './prebuild';

const { Manifest } = AndroidConfig;
const MIME_TYPES = [
  'audio/*',
  'video/mp4',
  'application/octet-stream',
  'application/vnd.periphon.smxd',
  'application/vnd.periphon.smxv',
  'application/vnd.periphon.smxp',
];

const projectDirectory = prebuildProject('android');
const libraryDirectories = resolveAutolinking('android').packageDirectories.map((directory) =>
  path.join(directory, 'android'),
);

function readProjectFile(filePath: string): string {
  return readFileSync(path.join(projectDirectory, filePath), 'utf8');
}

function readManifest(
  moduleDirectory = `${projectDirectory}/app`,
): Promise<AndroidConfig.Manifest.AndroidManifest> {
  return Manifest.readAndroidManifestAsync(`${moduleDirectory}/src/main/AndroidManifest.xml`);
}

function readExistingFiles(directory: string, names: string[]): string {
  return names
    .map((name) => path.join(directory, name))
    .filter((filePath) => existsSync(filePath))
    .map((filePath) => readFileSync(filePath, 'utf8'))
    .join('\n');
}

test('the app and its linked libraries request exactly these permissions', async () => {
  const manifests = await Promise.all([
    readManifest(),
    ...libraryDirectories
      .filter((directory) => existsSync(`${directory}/src/main/AndroidManifest.xml`))
      .map((directory) => readManifest(directory)),
  ]);
  const permissions = manifests
    .flatMap(({ manifest }) => manifest['uses-permission'] ?? [])
    .map(({ $ }) => $);
  const names = new Set(permissions.map((permission) => permission['android:name']));
  for (const permission of permissions) {
    if (permission['tools:node'] === 'remove') names.delete(permission['android:name']);
  }
  assert.deepEqual([...names].map((name) => name.replace('android.permission.', '')).sort(), [
    'ACCESS_NETWORK_STATE',
    'ACCESS_WIFI_STATE',
    'FOREGROUND_SERVICE',
    'FOREGROUND_SERVICE_MEDIA_PLAYBACK',
    'INTERNET',
    'MODIFY_AUDIO_SETTINGS',
    'RECORD_AUDIO',
    'VIBRATE',
  ]);
});

test('the only service is the one for media playback', async () => {
  const { service = [] } = Manifest.getMainApplicationOrThrow(await readManifest());
  assert.deepEqual(
    service.map(({ $ }) => [$['android:name'], $['android:foregroundServiceType']]),
    [['com.swmansion.audioapi.system.CentralizedForegroundService', 'mediaPlayback']],
  );
});

for (const action of ['VIEW', 'SEND', 'SEND_MULTIPLE']) {
  test(`${action} intents are accepted for every file type`, async () => {
    const filters = Manifest.getMainActivityOrThrow(await readManifest())['intent-filter'] ?? [];
    const mimeTypes = filters
      .filter((filter) => filter.action?.[0].$['android:name'] === `android.intent.action.${action}`)
      .flatMap((filter) => filter.data ?? [])
      .flatMap(({ $ }) => $['android:mimeType'] ?? []);
    assert.deepEqual(mimeTypes, MIME_TYPES);
  });
}

test('a release allows no cleartext traffic', () => {
  assert.doesNotMatch(readProjectFile('app/src/main/AndroidManifest.xml'), /usesCleartextTraffic/);
});

for (const [attribute, exclusionCount] of [
  ['fullBackupContent', 1],
  ['dataExtractionRules', 2],
] as const) {
  test(`${attribute} keeps downloads out of backups`, async () => {
    const resource = Manifest.getMainApplicationOrThrow(await readManifest()).$[`android:${attribute}`];
    const rules = readProjectFile(`app/src/main/res/${resource?.replace('@', '')}.xml`);
    assert.deepEqual(
      rules.match(/<exclude.*?>/g),
      Array(exclusionCount).fill('<exclude domain="file" path="downloads/" />'),
    );
  });
}

test('no string is translated, since release lint rejects one that has no default', () => {
  const resourcePaths = readdirSync(`${projectDirectory}/app/src/main/res`, {
    recursive: true,
    encoding: 'utf8',
  });
  const translatedPaths = resourcePaths.filter(
    (resourcePath) =>
      /^values-.*\.xml$/.test(resourcePath) &&
      readProjectFile(`app/src/main/res/${resourcePath}`).includes('<string'),
  );
  assert.deepEqual(translatedPaths, []);
});

test('react-native-audio-api is built without FFmpeg and its downloaded libraries', () => {
  assert.deepEqual(
    readProjectFile('gradle.properties')
      .match(/^disableAudioapi.*/gm)
      ?.sort(),
    ['disableAudioapiFFmpeg=true', 'disableAudioapiStaticExternalLibs=true'],
  );
});

test('shared libraries are stored uncompressed, which lets Gradle align them to 16 KB pages', () => {
  assert.match(readProjectFile('gradle.properties'), /^expo\.useLegacyPackaging=false$/m);
});

test('every library with C++ code is linked for 16 KB pages', () => {
  const nativeDirectories = libraryDirectories.filter((directory) =>
    existsSync(`${directory}/CMakeLists.txt`),
  );
  const unalignedDirectories = nativeDirectories.filter(
    (directory) =>
      !/ANDROID_SUPPORT_FLEXIBLE_PAGE_SIZES=ON|max-page-size=16384/.test(
        readExistingFiles(directory, ['build.gradle', 'build.gradle.kts', 'CMakeLists.txt']),
      ),
  );
  assert.ok(nativeDirectories.includes(path.join('modules/spatial-engine/android')));
  assert.deepEqual(unalignedDirectories, []);
});
