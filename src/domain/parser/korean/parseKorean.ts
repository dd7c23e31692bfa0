import { tidyKoreanName } from './koreanNames';

export type KoreanPiece = { kind: 'food'; name: string } | { kind: 'latin'; text: string };

/** The Korean foods of a text, and its runs of Latin text, in order. */
export function parseKorean(
  text: string,
  knownName: (phrase: string) => string | undefined,
): KoreanPiece[] {
  const runs = text.match(/[가-힣]+|[^가-힣]*[a-z][^가-힣]*/gi) ?? [];
  return runs.map((run) =>
    /[가-힣]/.test(run)
      ? { kind: 'food', name: knownName(run) ?? tidyKoreanName(run) }
      : { kind: 'latin', text: run.trim() },
  );
}
