/** For clearing away files and drafts, which must never fail a save: the next launch does it again. */
export function tidyUp(work: () => void): void {
  try {
    work();
  } catch (error) {
    console.warn('Photos were not tidied', error);
  }
}
