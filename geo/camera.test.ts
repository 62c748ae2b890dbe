import * as fc from 'fast-check';
import { between, forAll } from '../testing/property';
import { atlas, FIND_STAGES, PLAYABLE_SCOPES } from '../testing/scopes';
import { featuresInScope } from '../rules/scope';
import { holds } from './bounds';
import { frame, limited, limitsFor, makeStage, MAX_ZOOM, toMap, toScreen, zoomed } from './camera';
import { cameraFor, COUNTRY, regionCamera } from './framing';
import { sceneFor } from './scene';

const stages = fc.constantFrom(...FIND_STAGES);

test('no pan or zoom loses the map', () => {
  const move = fc.record({
    dx: between(-5000, 5000),
    dy: between(-5000, 5000),
    factor: between(0.01, 100),
  });
  forAll(stages, fc.array(move, { minLength: 1 }), (stage, moves) => {
    const limits = limitsFor(COUNTRY, stage);
    const end = moves.reduce(
      (camera, { dx, dy, factor }) => {
        const panned = limited({ ...camera, x: camera.x + dx, y: camera.y + dy }, limits);
        return zoomed(panned, factor, { x: 30, y: 200 }, limits);
      },
      frame(COUNTRY, stage),
    );
    expect(end.k).toBeGreaterThanOrEqual(limits.minZoom);
    expect(end.k).toBeLessThanOrEqual(MAX_ZOOM);
    expect(holds(COUNTRY, toMap(end, limits.focus), 1e-6)).toBe(true);
  });
});

test('a zoom keeps the place under the fingers', () => {
  const place = fc.record({ x: between(100, 900), y: between(100, 600) });
  forAll(stages, place, between(1, 20), (stage, point, factor) => {
    const camera = frame(COUNTRY, stage);
    const about = toScreen(camera, point);
    const after = toScreen(zoomed(camera, factor, about, limitsFor(COUNTRY, stage)), point);
    expect(Math.hypot(after.x - about.x, after.y - about.y)).toBeLessThan(0.001);
  });
});

test('on a short phone the zoom buttons leave the country its full width', () => {
  const stage = makeStage(320, 568, [0, 88, 320, 428]);
  expect(frame(COUNTRY, stage).k * 1000).toBeCloseTo(300);
});

test('every feature is clear of the bars and buttons, in its region and framed alone', () => {
  for (const stage of FIND_STAGES) {
    for (const scope of PLAYABLE_SCOPES) {
      const scene = sceneFor(scope, featuresInScope(scope));
      const home = regionCamera(atlas, scene, stage);
      const hidden = scene.features.filter((feature) =>
        [home, cameraFor(atlas, scene, stage, { type: 'feature', feature }, home)].some(
          (camera) => {
            const at = toScreen(camera, feature.labelPoint);
            return !holds(stage.clear, at, -8) || holds(stage.controls, at, 8);
          },
        ),
      );
      expect(hidden.map(({ id }) => `${id} in ${scope.region}`)).toEqual([]);
    }
  }
});
