/** The parts of a row as one label, with a pause between them. */
export function spokenRow(...parts: (string | undefined)[]): string {
  return parts.filter(Boolean).join(', ');
}
