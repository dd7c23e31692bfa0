import { useState } from 'react';
import { cursorAfterEdit } from '@/domain/foods/suggestions';

interface TypingCursor {
  /** Undefined until the user types. */
  cursor: number | undefined;
  /** Says that the app is about to write this text, so that it does not count as typing. */
  expectText: (text: string) => void;
}

/** Works the cursor out from the text, so that the two can never be a render apart. */
export function useTypingCursor(text: string): TypingCursor {
  const [seen, setSeen] = useState<{ text: string; cursor?: number }>({ text });
  const cursor = seen.text === text ? seen.cursor : cursorAfterEdit(seen.text, text);
  if (seen.text !== text) setSeen({ text, cursor });

  return { cursor, expectText: (written) => setSeen({ text: written }) };
}
