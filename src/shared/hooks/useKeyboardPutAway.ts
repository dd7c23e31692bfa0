import { useEffect, useState } from 'react';
import { KeyboardController } from 'react-native-keyboard-controller';

/** Dismisses a keyboard that is up on mounting, and says when it has gone. */
export function useKeyboardPutAway(): boolean {
  const [isAway, setIsAway] = useState(() => !KeyboardController.isVisible());

  useEffect(() => {
    if (!isAway) void KeyboardController.dismiss().then(() => setIsAway(true));
  }, [isAway]);

  return isAway;
}
