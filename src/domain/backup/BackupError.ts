export type BackupFault =
  | 'foreign'
  | 'notUtf8'
  | 'cutOff'
  | 'damaged'
  | 'badValue'
  | 'newer'
  | 'tooLarge'
  | 'locked'
  | 'oddPacking'
  | 'nested'
  | 'several';

/** Something is wrong with the file itself, so trying again will not help. */
export class BackupError extends Error {
  override name = 'BackupError';

  /** `path` leads to a bad value in the JSON, as in `meals.3.slot`. */
  constructor(
    readonly fault: BackupFault,
    readonly path = '',
  ) {
    super(`${fault} ${path}`.trim());
  }
}
