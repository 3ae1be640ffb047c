import type { WordProblem } from '@dive/core/contract';
import { LANGUAGES, problemCatalogues, type Language } from '@dive/core/locales';
import { getLocales } from 'expo-localization';
import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';
import { en } from '@/locales/en';
import { es } from '@/locales/es';
import { useSettings } from '@/stores/settings';

const resources = {
  en: { translation: { ...en, problems: problemCatalogues.en } },
  es: { translation: { ...es, problems: problemCatalogues.es } },
};

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: (typeof resources)['en'];
  }
}

function chosenLanguage(): Language {
  const { language } = useSettings.getState();
  if (language !== 'system') return language;
  const preferred = getLocales().map(({ languageCode }) =>
    LANGUAGES.find((known) => known === languageCode),
  );
  return preferred.find(Boolean) ?? 'en';
}

export const i18n = createInstance();
void i18n.use(initReactI18next).init({
  resources,
  lng: chosenLanguage(),
  fallbackLng: 'en',
  initAsync: false,
  interpolation: { escapeValue: false },
});

useSettings.subscribe(() => {
  if (i18n.language !== chosenLanguage()) void i18n.changeLanguage(chosenLanguage());
});

/** Cheap enough for every date on every card, which asking the device is not. */
export function currentLanguage(): Language {
  return i18n.language as Language;
}

/** Words a field error exactly as the server would. */
export const wordProblem: WordProblem = (code, values) =>
  i18n.t(`problems.${code}`, { replace: values });
