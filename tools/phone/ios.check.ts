import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';

import plist from '@expo/plist';

import { LANGUAGES } from '@/i18n/languages';

import { prebuildProject } from './prebuild';

const projectDirectory = prebuildProject('ios');

function readProjectFile(filePath: string): string {
  return readFileSync(path.join(projectDirectory, filePath), 'utf8');
}

/** Goes through JSON, because the parser's objects have no prototype and would equal no literal. */
function readPlist(filePath: string): ReturnType<typeof plist.parse> {
  return JSON.parse(JSON.stringify(plist.parse(readProjectFile(filePath))));
}

function readPermissionTexts(language: string): { microphone: string; motion: string } {
  return JSON.parse(readFileSync(`src/i18n/locales/${language}.json`, 'utf8')).permissions;
}

const info = readPlist('Periphon/Info.plist');
const xcodeProject = readProjectFile('Periphon.xcodeproj/project.pbxproj');

test('the app asks for the microphone and motion, and the dev launcher for the local network', () => {
  const keys = Object.keys(info).filter((key) => key.endsWith('UsageDescription'));
  assert.deepEqual(keys.sort(), [
    'NSLocalNetworkUsageDescription',
    'NSMicrophoneUsageDescription',
    'NSMotionUsageDescription',
  ]);
});

test("a build phase removes the dev launcher's local network keys from a release", () => {
  assert.match(xcodeProject, /Strip Local Network Keys for Release/);
});

test('the default usage descriptions are the English ones', () => {
  const { NSMicrophoneUsageDescription: microphone, NSMotionUsageDescription: motion } = info;
  assert.deepEqual({ microphone, motion }, readPermissionTexts('en'));
});

test("the project has a localisation for each of the app's languages and no other", () => {
  const names = readdirSync(path.join(projectDirectory, 'Periphon/Supporting'));
  assert.deepEqual(
    names.filter((name) => name.endsWith('.lproj')).sort(),
    LANGUAGES.map((language) => `${language}.lproj`).sort(),
  );
});

for (const language of LANGUAGES) {
  test(`the ${language} usage descriptions are the catalogue's, as valid string literals`, () => {
    const { microphone, motion } = readPermissionTexts(language);
    assert.deepEqual(readProjectFile(`Periphon/Supporting/${language}.lproj/InfoPlist.strings`).split('\n'), [
      `NSMicrophoneUsageDescription = ${JSON.stringify(microphone)};`,
      `NSMotionUsageDescription = ${JSON.stringify(motion)};`,
    ]);
  });
}

test('audio is the only background mode', () => {
  assert.deepEqual(info.UIBackgroundModes, ['audio']);
});

test('the app needs no entitlement, so a free developer account can sign it', () => {
  assert.deepEqual(readPlist('Periphon/Periphon.entitlements'), {});
});

test('App Transport Security stays on', () => {
  assert.equal(info.NSAppTransportSecurity.NSAllowsArbitraryLoads, false);
});

test('the app opens its own three file types, audio and MP4', () => {
  const types: { LSItemContentTypes: string[] }[] = info.CFBundleDocumentTypes;
  assert.deepEqual(
    types.flatMap((type) => type.LSItemContentTypes),
    ['app.periphon.smxd', 'app.periphon.smxv', 'app.periphon.smxp', 'public.audio', 'public.mpeg-4'],
  );
});

test('the extensions that the system does not know are declared', () => {
  const types: { UTTypeTagSpecification: Record<string, string[]> }[] = [
    ...info.UTExportedTypeDeclarations,
    ...info.UTImportedTypeDeclarations,
  ];
  assert.deepEqual(
    types.flatMap((type) => type.UTTypeTagSpecification['public.filename-extension']),
    ['smxd', 'smxv', 'smxp', 'flac', 'bw64', 'rf64', 'pcm'],
  );
});

test('a handed-over file arrives as a copy', () => {
  assert.equal(info.LSSupportsOpeningDocumentsInPlace, false);
});

test("the scenes are the app's window and the external display", () => {
  const scenes: Record<string, { UISceneDelegateClassName: string }[]> =
    info.UIApplicationSceneManifest.UISceneConfigurations;
  assert.deepEqual(
    Object.entries(scenes).map(([role, [scene]]) => [role, scene.UISceneDelegateClassName]),
    [
      ['UIWindowSceneSessionRoleApplication', 'EXExpoAppSceneDelegate'],
      ['UIWindowSceneSessionRoleExternalDisplayNonInteractive', 'ExternalDisplaySceneDelegate'],
    ],
  );
});

test('react-native-audio-api is built without FFmpeg and its downloaded libraries', () => {
  assert.deepEqual(
    readProjectFile('Podfile')
      .match(/^ENV\['DISABLE_AUDIOAPI.*/gm)
      ?.sort(),
    ["ENV['DISABLE_AUDIOAPI_FFMPEG'] = '1'", "ENV['DISABLE_AUDIOAPI_STATIC_EXTERNAL_LIBS'] = '1'"],
  );
});
