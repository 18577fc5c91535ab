import type { Language } from '@online-classes/contract';
import { createContext, use } from 'react';

/** English sets the shape, so the type checker finds a string that another language lacks. */
export type Catalogue<Strings> = { en: Strings } & Record<Language, NoInfer<Strings>>;

export const catalogue = <Strings>(languages: Catalogue<Strings>) => languages;

export const LanguageContext = createContext<Language>('en');

export const useLanguage = () => use(LanguageContext);

export const useStrings = <Strings>(strings: Catalogue<Strings>): Strings => strings[useLanguage()];

/** "1 answer", "2 answers". */
export const count = (amount: number, one: string, many = `${one}s`) =>
  `${amount} ${amount === 1 ? one : many}`;
