import { between, forAll } from '../testing/property';
import { atlas } from '../testing/scopes';
import { featureById, featuresOfKind } from './catalog';
import { snaps } from './drop';
import { isInside } from './shape';

const utah = featureById('state-utah');

test('every piece snaps on its own middle at any zoom', () => {
  for (const piece of featuresOfKind('state')) {
    for (const zoom of [0.2, 1, 8]) expect(snaps(atlas, piece, piece.labelPoint, zoom)).toBe(true);
  }
});

test('Utah anywhere over Nevada is a miss at every screen size', () => {
  const [left, top, right, bottom] = atlas.outlines['state-nevada'].bounds;
  forAll(between(left, right), between(top, bottom), between(0.1, 4), (x, y, zoom) => {
    if (!isInside(atlas.shapeOf('state-nevada'), { x, y })) return;
    expect(snaps(atlas, utah, { x, y }, zoom)).toBe(false);
  });
});

test('Rhode Island snaps within a finger of its slot, and no further', () => {
  const piece = featureById('state-rhode-island');
  const zoom = 0.34;
  const westBy = (points) => ({ x: piece.labelPoint.x - points / zoom, y: piece.labelPoint.y });
  expect(snaps(atlas, piece, westBy(18), zoom)).toBe(true);
  expect(snaps(atlas, piece, westBy(30), zoom)).toBe(false);
});
