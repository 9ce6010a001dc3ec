const MEBIBYTE = 2 ** 20;

/** The limits that an owner can meet. docs/limits.md lists them for people. */
export const limits = {
  fileBytes: 25 * MEBIBYTE,
  storageBytes: 2048 * MEBIBYTE,
  registerBytes: 100 * MEBIBYTE,
  assets: 10_000,
  documents: 10_000,
  valuePointsPerAsset: 10_000,
  contacts: 5,
  pagesRead: 200,
  pagesRecognized: 30,
  pagesKeptOnDevice: 50,
  charactersRead: 200_000,
  pixels: 100_000_000,
  filesAtOnce: 50,
  importBytes: 20 * MEBIBYTE,
  unpackedImportBytes: 100 * MEBIBYTE,
  importRows: 200_000,
  importColumns: 1_000,
  archiveBytes: 2560 * MEBIBYTE,
  changesPerPush: 500,
  pushBytes: 4 * MEBIBYTE,
  nameLength: 80,
  titleLength: 120,
  lineLength: 200,
  textLength: 2_000,
} as const;
