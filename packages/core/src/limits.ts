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
  changesPerPush: 500,
  pushBytes: 4 * MEBIBYTE,
  nameLength: 80,
  titleLength: 120,
  lineLength: 200,
  fileNameLength: 255,
  textLength: 2_000,
} as const;
