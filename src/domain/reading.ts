import type { Day, Instant } from './time';

export const READING_SCOPES = ['last30', 'sixMonths'] as const;
export type ReadingScope = (typeof READING_SCOPES)[number];

export interface Reading {
  id: string;
  scope: ReadingScope;
  createdAt: Instant;
  text: string;
  entryCount: number;
  firstDay: Day;
  lastDay: Day;
}

export type NewReading = Omit<Reading, 'id' | 'createdAt'>;

/** The questions that a reading answers, in order. */
export const READING_QUESTIONS = ['before', 'notBefore', 'tryNext'] as const;

export interface ReadingSection {
  heading?: string;
  /** A section without a heading has one paragraph. */
  paragraphs: string[];
}

/**
 * A reading is kept as plain text, so that it reads well in an export too. A blank line parts its
 * sections, and the first of a section's several lines is its heading.
 */
export function readingText(sections: readonly ReadingSection[]): string {
  const oneLine = (text: string): string => text.replace(/\s+/g, ' ').trim();
  return sections
    .map(({ heading = '', paragraphs }) =>
      [heading, ...paragraphs].map(oneLine).filter(Boolean).join('\n'),
    )
    .join('\n\n');
}

export function readingSections(text: string): ReadingSection[] {
  return text.split('\n\n').map((section) => {
    const [first, ...rest] = section.split('\n');
    return rest.length === 0 ? { paragraphs: [first] } : { heading: first, paragraphs: rest };
  });
}
