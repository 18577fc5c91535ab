import { createContext, useRef, useState } from 'react';
import { useProvided } from '../core/context';
import { useErrorText } from '../core/i18n/errors';

export interface Question {
  title: string;
  detail: string;
  /** The verb on the button that goes ahead. */
  action: string;
  /** The way out, where "Cancel" could be misread. */
  decline?: string;
  destructive?: boolean;
}

export interface Feedback {
  toast: (message: string) => void;
  confirm: (question: Question) => Promise<boolean>;
}

export const FeedbackContext = createContext<Feedback | null>(null);

export const useFeedback = () => useProvided(FeedbackContext);

/** Runs what a press asks for: once at a time, showing that it is busy, and saying so if it fails. */
export function useAction(action: () => unknown) {
  const { toast } = useFeedback();
  const errorText = useErrorText();
  const [busy, setBusy] = useState(false);
  const running = useRef(false);

  async function run() {
    if (running.current) return;
    try {
      const outcome = action();
      if (!(outcome instanceof Promise)) return;
      running.current = true;
      setBusy(true);
      await outcome;
    } catch (error) {
      toast(errorText(error));
    }
    running.current = false;
    setBusy(false);
  }

  return { busy, run: () => void run() };
}
