export function wordsOf(...lists: string[]): string[] {
  return lists.join(' ').trim().split(/\s+/);
}

/** Puts off building a table until it is needed, so that the lists cost nothing at launch. */
export function onFirstUse<T>(build: () => T): () => T {
  let built: T | undefined;
  return () => (built ??= build());
}

export function wordSet(...lists: string[]): () => ReadonlySet<string> {
  return onFirstUse(() => new Set(wordsOf(...lists)));
}

/** Reads a list of `word=other,other` entries. */
export function entriesOf(list: string): [string, string[]][] {
  return wordsOf(list).map((entry) => {
    const [word = '', ...others] = entry.split(/[=,]/);
    return [word, others];
  });
}
