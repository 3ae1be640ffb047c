export const DOCUMENT_KINDS = ['medical', 'insurance', 'logbook', 'other'] as const;
export type DocumentKind = (typeof DOCUMENT_KINDS)[number];

export const EQUIPMENT_KINDS = [
  'regulator',
  'bcd',
  'computer',
  'cylinder',
  'suit',
  'other',
] as const;

export const RANKS = [1, 2, 3, 4, 5, 6] as const;
export type Rank = (typeof RANKS)[number];

/** ISO 639-1 codes, each with the name that its own speakers use. */
export const SPOKEN_LANGUAGE_NAMES = {
  en: 'English',
  es: 'Español',
  fr: 'Français',
  de: 'Deutsch',
  it: 'Italiano',
  pt: 'Português',
  nl: 'Nederlands',
  pl: 'Polski',
  cs: 'Čeština',
  sv: 'Svenska',
  no: 'Norsk',
  da: 'Dansk',
  fi: 'Suomi',
  hu: 'Magyar',
  hr: 'Hrvatski',
  el: 'Ελληνικά',
  tr: 'Türkçe',
  ru: 'Русский',
  uk: 'Українська',
  ar: 'العربية',
  he: 'עברית',
  hi: 'हिन्दी',
  th: 'ไทย',
  id: 'Bahasa Indonesia',
  ms: 'Bahasa Melayu',
  tl: 'Tagalog',
  vi: 'Tiếng Việt',
  zh: '中文',
  ja: '日本語',
  ko: '한국어',
} as const;
export type SpokenLanguage = keyof typeof SPOKEN_LANGUAGE_NAMES;
export const SPOKEN_LANGUAGES = Object.keys(SPOKEN_LANGUAGE_NAMES) as SpokenLanguage[];

export const INTERESTS = [
  'reef',
  'wreck',
  'cave',
  'night',
  'deep',
  'drift',
  'macro',
  'pelagics',
  'photography',
  'technical',
  'ice',
  'freshwater',
  'conservation',
  'liveaboard',
] as const;
export type Interest = (typeof INTERESTS)[number];
