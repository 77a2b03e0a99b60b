/** The limits that the server enforces. Forms and change handlers check them first. */
export const LIMITS = {
  codeLength: 128,
  nameLength: 500,
  noteLength: 10_000,
  formFieldCount: 50,
  locationDepth: 10,
  photoCount: 10,
  changesPerRequest: 500,
  requestByteCount: 5_000_000,
  importFileBytes: 50 * 1024 * 1024,
  labelCount: 5000,
} as const;
