import type { BristolType } from '@/domain/bristol';
import { markup, type Markup } from './markup';

export function summarySection(title: string, note: string, body: Markup): Markup {
  return markup`<section><header><h2>${title}</h2> <small>${note}</small></header>${body}</section>`;
}

/** The digit carries the meaning where the colours print as greys. */
export function typeDigit(type: BristolType): Markup {
  return markup`<i class="digit type${type}">${type}</i>`;
}

export function noneRecorded(): Markup {
  return markup`<p class="muted">None recorded</p>`;
}
