// What ships without being an npm package. Review it when a native dependency changes.
import { readFileSync } from 'node:fs';

import { createStandardText, readEmbeddedText, type Credit } from './licence-text';

const AUDIO_API_DIRECTORY = 'node_modules/react-native-audio-api/common/cpp/audioapi';
const HRTF_LICENCE_PATH = 'modules/spatial-engine/cpp/render/generated/LICENSE.md';
const META = 'Meta Platforms, Inc. and affiliates';
const AOSP = 'The Android Open Source Project';

/** Libraries that Gradle and CocoaPods fetch, or that arrive as binaries. */
const STANDARD_CREDITS = [
  ['AndroidSVG', 'Apache-2.0', 'Paul LeBeau, Cave Rock Software Ltd'],
  ['AndroidX, with Media3', 'Apache-2.0', AOSP],
  ['APNG4Android', 'Apache-2.0', 'Zhou Pengfei'],
  ['dav1d', 'BSD-2-Clause', 'VideoLAN and dav1d authors'],
  ['double-conversion', 'BSD-3-Clause', 'the V8 project authors'],
  ['fast_float', 'MIT', 'The fast_float authors'],
  ['fbjni and SoLoader', 'Apache-2.0', META],
  ['fmt', 'MIT', 'Victor Zverovich and {fmt} contributors'],
  ['Folly', 'Apache-2.0', META],
  ['Fresco', 'MIT', META],
  ['Glide', 'BSD-2-Clause', 'Google, Inc.'],
  ['Glide Transformations', 'Apache-2.0', 'Wasabeef'],
  ['glog', 'BSD-3-Clause', 'Google Inc.'],
  ['Hermes', 'MIT', META],
  ['Kotlin and kotlinx.coroutines', 'Apache-2.0', 'JetBrains s.r.o. and contributors'],
  ['libavif', 'BSD-2-Clause', 'Joe Drago'],
  ['libwebp', 'BSD-3-Clause', 'Google Inc.'],
  ['Material Components for Android', 'Apache-2.0', AOSP],
  ['Material Icons font', 'Apache-2.0', 'Google LLC'],
  ['Oboe', 'Apache-2.0', AOSP],
  ['OkHttp and Okio', 'Apache-2.0', 'Square, Inc.'],
  ['SDWebImage', 'MIT', 'Olivier Poitrey'],
  ['Skia', 'BSD-3-Clause', 'Google Inc.'],
  ['SocketRocket', 'BSD-3-Clause', 'Facebook, Inc.'],
  ['Yoga', 'MIT', META],
] as const;

/** Libraries whose licence is a comment in their source: name, licence, path, first words, following text. */
const EMBEDDED_CREDITS = [
  ['base64 (C++)', 'Zlib', 'libs/base64/base64.h', 'Copyright (C)', '*/'],
  ['concurrentqueue', 'BSD-2-Clause', 'libs/concurrentqueue/concurrentqueue.h', 'Copyright (c)', '// Also'],
  ['miniaudio', 'MIT-0', 'libs/miniaudio/miniaudio.h', 'ALTERNATIVE 2 - MIT No Attribution', '*/'],
  ['PFFFT', 'FFTPACK', 'libs/pffft/pffft.h', 'Copyright (c)', '*/'],
  ['r8brain-free-src', 'MIT', 'dsp/r8brain/r8bbase.h', 'The MIT License', '*/'],
  ['Ooura FFT', 'Permissive', 'dsp/r8brain/fft/fft4g.h', 'Functions from the FFT package', 'Here, the'],
] as const;

/** Libraries inside Skia whose licences ask for one sentence of credit. */
const ACKNOWLEDGEMENTS: Credit[] = [
  {
    name: 'FreeType',
    licence: 'FTL',
    text: 'Portions of this software are copyright © The FreeType Project (www.freetype.org). All rights reserved.',
  },
  {
    name: 'libjpeg-turbo',
    licence: 'IJG',
    text: 'This software is based in part on the work of the Independent JPEG Group.',
  },
];

function readHrtfLicence(): string {
  return readFileSync(HRTF_LICENCE_PATH, 'utf8')
    .replace(/^#.*|`/g, '')
    .replace(/\[(.+?)\]\((.+?)\)/g, '$1 ($2)');
}

export function listNativeCredits(): Credit[] {
  const sqlitePath = 'node_modules/expo-sqlite/vendor/sqlite3/sqlite3.h';
  return [
    ...STANDARD_CREDITS.map(([name, licence, copyrightHolder]) => ({
      name,
      licence,
      text: createStandardText(licence, copyrightHolder),
    })),
    ...EMBEDDED_CREDITS.map(([name, licence, filePath, startText, endText]) => ({
      name,
      licence,
      text: readEmbeddedText(`${AUDIO_API_DIRECTORY}/${filePath}`, startText, endText),
    })),
    ...ACKNOWLEDGEMENTS,
    {
      name: 'SQLite',
      licence: 'Public domain',
      text: readEmbeddedText(sqlitePath, 'The author disclaims', '*****'),
    },
    { name: 'Neumann KU100 HRTF table', licence: 'CC-BY-SA-3.0', text: readHrtfLicence() },
  ];
}
