// These put Treadline under "Open with" for GPX files.
const GPX_TYPE = 'com.topografix.gpx';
const GPX_MIME_TYPE = 'application/gpx+xml';

export const GPX_INFO_PLIST = {
  CFBundleDocumentTypes: [
    { CFBundleTypeName: 'GPX', LSHandlerRank: 'Alternate', LSItemContentTypes: [GPX_TYPE] },
  ],
  UTImportedTypeDeclarations: [
    {
      UTTypeIdentifier: GPX_TYPE,
      UTTypeDescription: 'GPS Exchange Format',
      UTTypeConformsTo: ['public.xml'],
      UTTypeTagSpecification: {
        'public.filename-extension': ['gpx'],
        'public.mime-type': [GPX_MIME_TYPE],
      },
    },
  ],
  // iOS then hands over a copy in the app's Inbox, which needs no permission to read.
  LSSupportsOpeningDocumentsInPlace: false,
};

// Android knows no type for GPX, so many apps send it as XML or as plain bytes.
const ANDROID_MIME_TYPES = [
  GPX_MIME_TYPE,
  'application/gpx',
  'application/octet-stream',
  'application/xml',
  'text/xml',
];

export const GPX_INTENT_FILTER = {
  action: 'VIEW',
  category: ['DEFAULT'],
  data: ANDROID_MIME_TYPES.map((mimeType) => ({ scheme: 'content', mimeType })),
};
