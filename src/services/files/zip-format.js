// The zip format: https://pkware.cachefly.net/webdocs/casestudies/APPNOTE.TXT

export const SIGNATURES = {
  localHeader: 0x04034b50,
  sizes: 0x08074b50,
  entry: 0x02014b50,
  zip64End: 0x06064b50,
  zip64Locator: 0x07064b50,
  end: 0x06054b50,
};

export const ZIP64_FIELD_ID = 1;
export const SEE_ZIP64 = 0xffffffff;
