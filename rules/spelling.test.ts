import * as fc from 'fast-check';
import { LEVELS } from '../constants/activities';
import { FEATURES } from '../geo/catalog';
import { forAll } from '../testing/property';
import { blanksFor, blanksText, missingLetters, spokenLetters } from './blanks';
import { compareLetters } from './letterDiff';
import { matchesSearch } from './names';
import { attemptedName, checkSpelling } from './spelling';

const named = (name) => FEATURES.find((feature) => feature.name === name);
const check = (name, typed) => checkSpelling(named(name), blanksFor(name, 'medium', 'seed'), typed);
const anyQuestion = [fc.constantFrom(...FEATURES), fc.constantFrom(...LEVELS), fc.string()];

test.each([
  ['Saint Paul', 'st. paul', 'right'],
  ['Saint Paul', 'ST PAUL', 'right'],
  ['Saint Paul', ' saint paul ', 'right'],
  ['Saint Paul', 'stpaul', 'wrong'],
  ['Saint Paul', 'saintpaul', 'wrong'],
  ['New York', 'new  york', 'right'],
  ['New York', 'new\u00a0york', 'right'],
  ['New York', 'New York. ', 'right'],
  ['New York', 'ｎｅｗ　ｙｏｒｋ', 'right'],
  ['Mount St. Helens', 'mt st helens', 'right'],
  ['Mount St. Helens', 'Mount Saint Helens', 'right'],
  ['Oʻahu', 'oahu', 'right'],
  ['Oʻahu', "O'ahu", 'right'],
  ['Oʻahu', 'O’ahu', 'right'],
  ['Oʻahu', 'O‘ahu', 'right'],
  ['Oʻahu', 'O´ahu', 'right'],
  ['Haleakalā', 'haleakala', 'right'],
  ['Haleakalā', 'haleakal\u0101', 'right'],
  ['Haleakalā', 'haleakala\u0304', 'right'],
  ['Mount Rainier', 'Mount Ranier', 'wrong'],
])('%s typed as “%s” is %s', (name, typed, type) => {
  expect(check(name, typed)).toEqual({ type });
});

test.each([
  ['Mount Rainier', 'Rainier', 'Type the whole name, with Mount.'],
  ['Ohio River', 'ohio', 'Type the whole name, with River.'],
  ['Denali', 'Mount McKinley', 'That is another name for it. Spell the one shown.'],
  ['Denali', '', 'Type the name first.'],
  ['Denali', '   ', 'Type the name first.'],
  ['Denali', 'a'.repeat(100_000), 'That is too long for a name. Try again.'],
])('%s: unscored answer %# says why', (name, typed, message) => {
  expect(check(name, typed)).toEqual({ type: 'unscored', message });
});

test('the whole name, or just the missing letters, is right at every level', () => {
  forAll(...anyQuestion, (feature, level, seed) => {
    const slots = blanksFor(feature.name, level, seed);
    const missing = missingLetters(slots);
    expect(missing).not.toBe('');
    for (const typed of [feature.name.toUpperCase(), missing, [...missing].join(' ')]) {
      expect(checkSpelling(feature, slots, typed).type).toBe('right');
    }
    expect(checkSpelling(feature, slots, `${missing}q`).type).toBe('wrong');
  });
});

test('blanks are spoken one by one, without the hidden letters', () => {
  expect(spokenLetters(blanksFor('Lake Erie', 'hard', ''))).toBe(
    'L, A, K, E, space, E, blank, blank, blank',
  );
});

test('the levels blank a third, a half, and all but the first letters', () => {
  const blanks = (level) => blanksText(blanksFor('Mount Shishaldin', level, 'seed'));
  expect(blanks('easy').match(/_/g)).toHaveLength(3);
  expect(blanks('medium').match(/_/g)).toHaveLength(5);
  expect(blanks('hard')).toBe('Mount S_________');
});

test.each([
  ['Mount Rainier', 'mt ranier', 'i', ''],
  ['Mount Rainier', 'ainiar', 'e', 'a'],
  ['Kaʻala', 'kaxala', '', 'x'],
  ['Saint Paul', 'saintpaul', ' ', ''],
])('%s typed as “%s” marks only the letters that differ', (name, typed, missed, stray) => {
  const attempted = attemptedName(named(name), blanksFor(name, 'hard', ''), typed);
  const marked = (letters) =>
    letters.map(({ letter, differs }) => (differs ? letter : '')).join('');
  expect(marked(compareLetters(name, attempted))).toBe(missed);
  expect(marked(compareLetters(attempted, name))).toBe(stray);
});

test.each([
  ['mckin', 'Denali'],
  ['MT. saint hel', 'Mount St. Helens'],
  ['st elias', 'Mount Saint Elias'],
  ['ka’ala', 'Kaʻala'],
  ['tse bit', 'Shiprock'],
  ['  stone ', 'Stone Mountain'],
])('searching “%s” finds %s alone', (query, name) => {
  const found = FEATURES.filter((feature) => feature.peak && matchesSearch(feature, query));
  expect(found.map((feature) => feature.name)).toEqual([name]);
});
