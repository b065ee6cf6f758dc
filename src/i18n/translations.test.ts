import { TRANSLATIONS } from './translations';

function listEntries(node: object, prefix = ''): [key: string, text: string][] {
  return Object.entries(node).flatMap(([key, value]) =>
    typeof value === 'string' ? [[prefix + key, value]] : listEntries(value, `${prefix}${key}.`)
  );
}

function mapPlaceholders(catalog: object) {
  return Object.fromEntries(
    listEntries(catalog).map(([key, text]) => [key, text.match(/{{.+?}}/g)?.sort()])
  );
}

it('has the same keys and placeholders in Hindi and English', () => {
  expect(mapPlaceholders(TRANSLATIONS.hi)).toStrictEqual(mapPlaceholders(TRANSLATIONS.en));
});

it('leaves no English word in the Hindi catalog', () => {
  const untranslated = listEntries(TRANSLATIONS.hi).filter(([, text]) =>
    /[a-z]{3}/.test(text.replace(/{{.+?}}|batch-log/g, ''))
  );

  expect(untranslated).toEqual([]);
});
