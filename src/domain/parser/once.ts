/** Puts off building a value until its first use, so that the word lists cost nothing at launch. */
export function once<T>(build: () => T): () => T {
  let value: T | undefined;
  return () => (value ??= build());
}
