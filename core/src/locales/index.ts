import { en } from './en';
import { es } from './es';

/** The reasons for refusals and field errors, shared by app and server. Spanish is model-translated. */
export const problemCatalogues = { en, es };

export type ProblemCode = keyof typeof en;
export type Language = keyof typeof problemCatalogues;
export const LANGUAGES = Object.keys(problemCatalogues) as Language[];
