import type { Word } from './splitWords';
import type { Term } from './term';

/** Phrases stored word by word, so that the longest is found in one walk. */
export interface PhraseTree {
  term?: Term;
  next?: Map<string, PhraseTree>;
}

export interface Match {
  term: Term;
  /** The index of the first word after the phrase. */
  end: number;
}

/** The first meaning given to a phrase stays. */
export function addPhrase(tree: PhraseTree, stems: readonly string[], term: Term): void {
  let node = tree;
  for (const stem of stems) {
    node.next ??= new Map();
    const child = node.next.get(stem) ?? {};
    node.next.set(stem, child);
    node = child;
  }
  node.term ??= term;
}

export function longestPhrase(
  tree: PhraseTree,
  words: readonly Word[],
  start: number,
): Match | undefined {
  let match: Match | undefined;
  let node: PhraseTree | undefined = tree;
  for (let index = start; node?.next && index < words.length; index++) {
    node = node.next.get(words[index].stem);
    if (node?.term) match = { term: node.term, end: index + 1 };
  }
  return match;
}

export function termOfWord(tree: PhraseTree, stem: string): Term | undefined {
  return tree.next?.get(stem)?.term;
}
