// Hermes has no Intl.PluralRules, which i18next needs.
import 'intl-pluralrules';
import type { Language, LocalizedText } from '@car-wash/domain';
import { createInstance } from 'i18next';

const ERRORS_NAMESPACE = 'errors';

export type StringParameters = Record<string, string | number>;

/** `name_one` and `name_other` are looked up as `name`, with a `count` parameter. */
type WithoutPluralSuffix<Key> = Key extends `${infer Name}_${'one' | 'other'}` ? Name : Key;

export interface Strings<Key extends string> {
  translate(language: Language, key: Key, parameters?: StringParameters): string;
  getLocalizedText(key: Key): LocalizedText;
}

export type Translate<Bundle> =
  Bundle extends Strings<infer Key> ? (key: Key, parameters?: StringParameters) => string : never;

const i18next = createInstance();
// React renders every value as text, so escaping would show entities.
void i18next.init({
  initAsync: false,
  resources: {},
  fallbackLng: 'en',
  keySeparator: false,
  nsSeparator: false,
  interpolation: { escapeValue: false },
});

function addStrings(namespace: string, english: Record<string, string>, spanish: Record<string, string>): void {
  i18next.addResourceBundle('en', namespace, english);
  i18next.addResourceBundle('es', namespace, spanish);
}

/** Declares a feature's text. The type checker requires every key in both languages. */
export function defineStrings<Key extends string>(
  namespace: string,
  english: Record<Key, string>,
  spanish: Record<NoInfer<Key>, string>,
): Strings<WithoutPluralSuffix<Key>> {
  addStrings(namespace, english, spanish);
  const textsByLanguage: Record<Language, Record<string, string>> = { en: english, es: spanish };

  function translate(language: Language, key: string, parameters?: StringParameters): string {
    // A screen reads dozens of texts on each render, and most need neither interpolation nor a plural.
    const plainText = parameters ? undefined : textsByLanguage[language][key];
    const count = parameters?.count as number | undefined;
    return plainText ?? i18next.t(key, { lng: language, ns: namespace, count, replace: parameters });
  }

  return { translate, getLocalizedText: (key) => ({ en: translate('en', key), es: translate('es', key) }) };
}

/** Declares the text of a feature's API and validation error codes. */
export function defineErrorStrings<Code extends string>(
  english: Record<Code, string>,
  spanish: Record<NoInfer<Code>, string>,
): void {
  addStrings(ERRORS_NAMESPACE, english, spanish);
}

/** A code that this version of the app does not know gets the text of `unknown`. */
export function translateErrorCode(language: Language, code: string, parameters?: StringParameters): string {
  return i18next.t([code, 'unknown'], { lng: language, ns: ERRORS_NAMESPACE, replace: parameters });
}
