import type { WordProblem } from '@dive/core/contract';
import { LANGUAGES, problemCatalogues } from '@dive/core/locales';
import type { Request } from 'express';
import { createInstance } from 'i18next';

const i18n = createInstance();
void i18n.init({
  resources: Object.fromEntries(
    LANGUAGES.map((language) => [language, { translation: problemCatalogues[language] }]),
  ),
  fallbackLng: 'en',
  initAsync: false,
  interpolation: { escapeValue: false },
});

export function wordingIn(language: string): WordProblem {
  return (code, values) => i18n.t(code, { lng: language, replace: values });
}

export function languageOf(request: Request): string {
  return request.acceptsLanguages(LANGUAGES) || 'en';
}

/** Words problems in the language that a request asks for. */
export function wordingFor(request: Request): WordProblem {
  return wordingIn(languageOf(request));
}
