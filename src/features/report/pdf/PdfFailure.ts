type PdfProblem = 'tooManyPhotos' | 'tooLong' | 'noSpace' | 'timedOut' | 'notShared' | 'failed';

/** Why there is no PDF, in terms that the user can act on. */
export class PdfFailure extends Error {
  constructor(
    readonly problem: PdfProblem,
    options?: ErrorOptions,
  ) {
    super(`The PDF was not made: ${problem}`, options);
  }
}

export function problemOf(error: unknown): PdfProblem {
  return error instanceof PdfFailure ? error.problem : 'failed';
}
