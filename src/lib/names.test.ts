import { GHEE } from '@test/builders';

import { findByName, searchByName, translateName } from './names';

describe('findByName', () => {
  it.each([
    ['Éclair', 'éclair '],
    ['Éclair', 'E\u0301clair'],
    ['Kaju Katli', ' kaju   KATLI'],
    ['बर्\u095eी', 'बर्फ\u093cी'],
  ])('treats "%s" and "%s" as one name', (name, typedName) => {
    expect(findByName([{ id: '1', name }], typedName)?.id).toBe('1');
  });

  it('treats names that differ by an accent as different', () => {
    expect(findByName([{ id: '1', name: 'Éclair' }], 'Eclair')).toBeUndefined();
  });

  it('matches the translated name of a seed record', () => {
    expect(findByName([GHEE], 'घी')).toBe(GHEE);
  });
});

describe('searchByName', () => {
  const records = [
    GHEE,
    ...['Éclair', 'Kaju Katli', '100% Mawa'].map((name) => ({ id: name, name })),
  ];

  it.each([
    ['ecl', ['Éclair']],
    ['KATL', ['Kaju Katli']],
    ['%', ['100% Mawa']],
    ['_', []],
    ['घी', ['Ghee']],
  ])('matches "%s" with %j', (query, expected) => {
    expect(searchByName(records, query).map(({ name }) => name)).toEqual(expected);
  });
});

describe('translateName', () => {
  it('translates a seed record', () => {
    expect(translateName(GHEE, 'hi')).toBe('घी');
  });

  it('keeps the name of a renamed seed record', () => {
    expect(translateName({ id: GHEE.id, name: 'Desi ghee' }, 'hi')).toBe('Desi ghee');
  });
});
