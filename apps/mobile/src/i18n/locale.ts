import type { Language } from '@car-wash/domain';
import { createContext, useCallback, useContext } from 'react';
import type { StringParameters, Strings } from './strings';

export interface Locale {
  language: Language;
  /** The workspace timezone. */
  timezone: string;
}

export const LocaleContext = createContext<Locale>({ language: 'en', timezone: 'UTC' });

export function useLocale(): Locale {
  return useContext(LocaleContext);
}

export function useStrings<Key extends string>(
  strings: Strings<Key>,
): (key: Key, parameters?: StringParameters) => string {
  const { language } = useLocale();
  return useCallback((key, parameters) => strings.translate(language, key, parameters), [strings, language]);
}
