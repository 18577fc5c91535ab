import { useCallback, useRef } from 'react';

const STEPS: Partial<Record<string, number>> = { ArrowDown: 1, ArrowRight: 1, ArrowUp: -1, ArrowLeft: -1 };

interface KeyPress {
  nativeEvent: { key: string; altKey?: boolean; metaKey?: boolean };
  preventDefault: () => void;
}

/**
 * Gives each member of a group the props with which the arrow keys move round it.
 * Moving chooses nothing, or a student who scrolled a question by arrow key would change their answer.
 */
export function useArrowKeys() {
  const members = useRef<({ focus: () => void } | null)[]>([]);
  return useCallback(
    (index: number) => ({
      ref: (member: { focus: () => void } | null) => void (members.current[index] = member),
      onKeyDownCapture(event: KeyPress) {
        const { key, altKey, metaKey } = event.nativeEvent;
        const step = STEPS[key];
        if (!step || altKey || metaKey) return;
        event.preventDefault();
        const shown = members.current.filter(Boolean);
        shown.at((index + step) % shown.length)?.focus();
      },
    }),
    [],
  );
}
