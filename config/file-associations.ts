import type { ExpoConfig } from 'expo/config';

const EXPORTED_TYPES = [
  { extension: 'smxd', description: 'Periphon package' },
  { extension: 'smxv', description: 'Periphon package with picture' },
  { extension: 'smxp', description: 'Periphon playlist' },
];

/** Types that the system does not declare itself. */
const IMPORTED_TYPES = [
  { identifier: 'org.xiph.flac', description: 'FLAC audio', extensions: ['flac'] },
  { identifier: 'app.periphon.bw64', description: 'Broadcast WAV', extensions: ['bw64', 'rf64'] },
  { identifier: 'app.periphon.pcm', description: 'Headerless PCM', extensions: ['pcm'] },
];

const getIdentifier = (extension: string): string => `app.periphon.${extension}`;
const getMimeType = (extension: string): string => `application/vnd.periphon.${extension}`;

export const iosFileAssociations: NonNullable<ExpoConfig['ios']>['infoPlist'] = {
  // The system then hands over a copy, and the original is never opened.
  LSSupportsOpeningDocumentsInPlace: false,
  CFBundleDocumentTypes: [
    {
      CFBundleTypeName: 'Periphon file',
      CFBundleTypeRole: 'Viewer',
      LSHandlerRank: 'Owner',
      LSItemContentTypes: EXPORTED_TYPES.map(({ extension }) => getIdentifier(extension)),
    },
    {
      CFBundleTypeName: 'Audio file',
      CFBundleTypeRole: 'Viewer',
      LSHandlerRank: 'Alternate',
      LSItemContentTypes: ['public.audio', 'public.mpeg-4'],
    },
  ],
  UTExportedTypeDeclarations: EXPORTED_TYPES.map(({ extension, description }) => ({
    UTTypeIdentifier: getIdentifier(extension),
    UTTypeDescription: description,
    UTTypeConformsTo: ['public.data', 'public.content'],
    UTTypeTagSpecification: {
      'public.filename-extension': [extension],
      'public.mime-type': [getMimeType(extension)],
    },
  })),
  UTImportedTypeDeclarations: IMPORTED_TYPES.map(({ identifier, description, extensions }) => ({
    UTTypeIdentifier: identifier,
    UTTypeDescription: description,
    UTTypeConformsTo: ['public.audio', 'public.data'],
    UTTypeTagSpecification: { 'public.filename-extension': extensions },
  })),
};

/** Android gives an extension that it does not know, such as `smxd`, the type `application/octet-stream`. */
const ANDROID_MIME_TYPES = [
  'audio/*',
  'video/mp4',
  'application/octet-stream',
  ...EXPORTED_TYPES.map(({ extension }) => getMimeType(extension)),
];

export const androidIntentFilters: NonNullable<ExpoConfig['android']>['intentFilters'] = [
  {
    action: 'VIEW',
    category: ['DEFAULT'],
    data: ANDROID_MIME_TYPES.map((mimeType) => ({ scheme: 'content', mimeType })),
  },
  ...['SEND', 'SEND_MULTIPLE'].map((action) => ({
    action,
    category: ['DEFAULT'],
    data: ANDROID_MIME_TYPES.map((mimeType) => ({ mimeType })),
  })),
];
