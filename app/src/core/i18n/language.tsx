import { Language } from '@online-classes/contract';
import { type ReactNode, useEffect } from 'react';
import { useDevice } from '../context';
import { useStored } from '../store';
import { LanguageContext } from './catalogue';

// The device keeps it, since it is chosen before anyone has signed in.
const LANGUAGE_KEY = 'language';

export function LanguageProvider({ children }: { children: ReactNode }) {
  const { store, capabilities } = useDevice();
  const language = Language.parse(useStored(store, LANGUAGE_KEY));
  useEffect(() => capabilities.declareLanguage?.(language), [capabilities, language]);
  return <LanguageContext value={language}>{children}</LanguageContext>;
}

export function useChooseLanguage() {
  const { store } = useDevice();
  return (language: Language) => store.set(LANGUAGE_KEY, language);
}
