import { SUBSTANCES, findSubstanceFlags } from '@wary/core/food';
import * as fc from 'fast-check';

const SEED = 20270108;

function findIds(ingredientsText, additiveTags) {
  return findSubstanceFlags({ ingredientsText, additiveTags }).map(({ substanceId }) => substanceId);
}

describe('the substance list', () => {
  test('has at least 50 distinct substances', () => {
    expect(new Set(SUBSTANCES.map(({ id }) => id)).size).toBe(SUBSTANCES.length);
    expect(SUBSTANCES.length).toBeGreaterThanOrEqual(50);
  });

  test('maps each alias and tag to its own substance only', () => {
    for (const { id, aliases, additiveTags } of SUBSTANCES) {
      for (const alias of aliases) expect([alias, findIds(`water, ${alias}, salt`)]).toEqual([alias, [id]]);
      for (const tag of additiveTags) expect(findIds(null, [tag])).toEqual([id]);
    }
  });

  test('has Red 40 as restricted, with a child alert', () => {
    expect(findSubstanceFlags({ additiveTags: ['en:e129'] })).toEqual([
      { substanceId: 'e129', name: 'Red 40 (Allura Red AC)', euStatus: 'restricted', childAlert: true },
    ]);
  });
});

describe('findSubstanceFlags', () => {
  test.each([
    'E129',
    'e 129',
    'E-129',
    'краситель Е129',
    'INS No. 129',
    'colorante (SIN 129)',
    'Colour (150a, 129)',
    'FD&C Red No. 40',
    'red #40',
    'RED40',
    'red dye 40',
    'Red 40 Aluminum Lake',
    '_Allura Red_',
    'rouge allura AC',
  ])('finds Red 40 in %j', (text) => {
    expect(findIds(`sugar, ${text}, salt`)).toEqual(['e129']);
  });

  test.each([
    ['fd&c red #40 and #3', ['e129', 'e127']],
    ['yellows 5 & 6, blue 1', ['e102', 'e110']],
    ['E102,E110', ['e102', 'e110']],
    ['sweetener E420(ii)', ['e420']],
    ['E965ii', ['e965']],
    ['E161g', ['e161g']],
    ['sodium metabisulfite', ['e223']],
    ['natural smoke flavors', ['smoke-flavouring']],
    ['colour: amaranth', ['e123']],
    ['chlorine dioxide', ['e926']],
    ['no added sugar, aspartame', ['e951']],
    ['sugar free (aspartame)', ['e951']],
    ['no sugar coating (maltitol or xylitol)', ['e965', 'e967']],
  ])('reads %j as %j', (text, expectedIds) => {
    expect(findIds(text)).toEqual(expectedIds);
  });

  test.each([
    'no aspartame',
    'Contains no added caffeine',
    'no MSG or aspartame',
    'no FD&C Red No. 40',
    'free from: E171',
    'caffeine-free cola',
    'sans aspartame',
    'decaffeinated coffee',
    'Red 400',
    'cured 40 days',
    'peppers red 40%, yellow 5.5%, green 3 g',
    'E1290',
    'E160a',
    'E927b',
    'vitamin E 250',
    'farina e 250 g di burro',
    'energy 129, batch 171',
    'amaranth flour',
    'sodium aluminium silicate',
    'sodium aluminum phosphate',
    'isomalto-oligosaccharide',
    'sulphite ammonia caramel',
  ])('flags nothing in %j', (text) => {
    expect(findIds(text)).toEqual([]);
  });

  test.each([
    ['en:e420i', ['e420']],
    ['en:e924a', ['e924']],
    ['en:titanium-dioxide', ['e171']],
    ['129', ['e129']],
    ['en:e14xx', []],
    ['en:e160a', []],
  ])('reads the tag %s as %j', (tag, expectedIds) => {
    expect(findIds(null, [tag])).toEqual(expectedIds);
  });

  test('flags a substance once when both the text and a tag name it', () => {
    expect(findIds('Red 40 (E129)', ['en:e129'])).toEqual(['e129']);
  });

  test('orders flags from banned to caution', () => {
    expect(findIds('aspartame, red 40, titanium dioxide')).toEqual(['e171', 'e129', 'e951']);
  });

  test('finds a substance in its own sentence after any text', () => {
    const property = fc.property(fc.string({ unit: 'binary' }), (text) => {
      expect(findIds(`${text}. Titanium dioxide.`)).toContain('e171');
    });
    fc.assert(property, { seed: SEED });
  });
});
