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
