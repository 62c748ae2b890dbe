import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import type { Atlas } from '@/geo/atlas';
import { centerOf } from '@/geo/bounds';
import { visibleBounds, type Camera, type CameraLimits, type Stage } from '@/geo/camera';
import { namesFor, symbolsFor } from '@/geo/symbols';
import { useReducedMotion } from '@/hooks/useReducedMotion';
import type { Feature } from '@/types/geography';
import type { Mark, Scene } from '@/types/map';
import { Later } from '../Later';
import { Ground } from './Ground';
import { Highlights } from './Highlights';
import { Layer, movingLayer } from './Layer';
import { Names } from './Names';
import { Ripple } from './Ripple';
import { Symbols } from './Symbols';

/** SVG text ignores the system text size, so it is scaled here, as far as a map can bear. */
const LARGEST_TEXT_SCALE = 1.5;
/** The backdrop is drawn this much further out than the camera can go, to cover any pan. */
const BACKDROP_ZOOM = 0.66;

interface Props {
  atlas: Atlas;
  scene: Scene;
  marks: readonly Mark[];
  named: readonly Feature[];
  stage: Stage;
  limits: CameraLimits;
  camera: Camera;
  live: SharedValue<Camera>;
}

function Backdrop({
  atlas,
  scene,
  stage,
  limits,
}: Pick<Props, 'atlas' | 'scene' | 'stage' | 'limits'>) {
  const k = limits.minZoom * BACKDROP_ZOOM;
  const middle = centerOf(limits.world);
  const camera = { k, x: limits.focus.x - middle.x * k, y: limits.focus.y - middle.y * k };
  return (
    <Layer camera={camera} stage={stage}>
      <Ground rough atlas={atlas} scene={scene} zoom={k} view={visibleBounds(camera, stage)} />
    </Layer>
  );
}

/** The drawn map. A gesture only transforms it; it is drawn anew when the camera rests. */
export function Picture({ atlas, scene, marks, named, stage, limits, camera, live }: Props) {
  const textScale = Math.min(useWindowDimensions().fontScale, LARGEST_TEXT_SCALE);
  const following = useAnimatedStyle(() => {
    const { x, y, k } = live.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale: k }] };
  });
  const isStill = useReducedMotion();
  const lit = marks.find(({ tone }) => tone === 'accent')?.feature;
  const hasShapes = scene.features.some(({ id }) => atlas.outlines[id]);
  const symbols = symbolsFor(atlas, scene.features, marks, { camera, stage });
  const labels = namesFor(atlas, named, symbols, { camera, stage, textScale });

  return (
    <View aria-hidden style={styles.picture}>
      <Animated.View style={[movingLayer, following]}>
        <Later>
          <Backdrop atlas={atlas} scene={scene} stage={stage} limits={limits} />
        </Later>
        <Layer camera={camera} stage={stage} testID="ground">
          <Ground atlas={atlas} scene={scene} zoom={camera.k} view={visibleBounds(camera, stage)} />
        </Layer>
        {hasShapes && (
          <Layer camera={camera} stage={stage}>
            <Highlights atlas={atlas} marks={marks} zoom={camera.k} />
          </Layer>
        )}
        <Layer camera={camera} stage={stage} inPoints>
          <Symbols symbols={symbols} />
          <Names labels={labels} />
        </Layer>
        {lit && !isStill && <Ripple key={lit.id} at={lit.labelPoint} zoom={camera.k} />}
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  picture: { position: 'absolute', inset: 0, overflow: 'hidden', pointerEvents: 'none' },
});
