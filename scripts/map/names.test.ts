import { featureId, givesAway } from './names';

test.each([
  ['Mount St. Helens', 'peak-mount-st-helens'],
  ['Kaʻala', 'peak-kaala'],
  ['Haleakalā', 'peak-haleakala'],
])('the id of %s is %s', (name, id) => {
  expect(featureId('peak', name)).toBe(id);
});

test.each([
  ['Borders West Virginia', 'Virginia', true],
  ['The largest in Hawaii', 'Hawaiʻi', true],
  ['Borders New Jersey', 'New York', true],
  ['Borders North Dakota', 'North Carolina', false],
  ['The Great Lake farthest east', 'Lake Ontario', false],
])('"%s" gives away %s: %s', (text, name, expected) => {
  expect(givesAway(text, [name])).toBe(expected);
});
