import { once } from '../once';

/** Korean names are listed closed up, so spaces alone separate the words of a list. */
export function wordsOf(...lists: string[]): string[] {
  return lists.join(' ').trim().split(/\s+/);
}

export function wordSet(...lists: string[]): () => ReadonlySet<string> {
  return once(() => new Set(wordsOf(...lists)));
}

/** Reads a list of `word=other,other` entries. */
export function groupsOf(list: string): [string, string[]][] {
  return wordsOf(list).map((entry) => {
    const [word, ...others] = entry.split(/[=,]/);
    return [word, others];
  });
}
