import { problemCatalogues } from '@dive/core/locales';
import { en } from './en';
import { es } from './es';

/** Each key, with the values that its sentence takes. */
function outline(catalogue: object, prefix = ''): string[] {
  return Object.entries(catalogue)
    .flatMap(([key, value]) =>
      typeof value === 'string'
        ? `${prefix}${key} ${[...new Set(value.match(/{{\w+/g))].sort().join(' ')}`
        : outline(value, `${prefix}${key}.`),
    )
    .sort();
}

test('Spanish has every sentence of the app, with the same values', () => {
  expect(outline(es)).toEqual(outline(en));
});

test('Spanish has every refusal of the server, with the same values', () => {
  expect(outline(problemCatalogues.es)).toEqual(outline(problemCatalogues.en));
});
