import { G, Path, Rect } from 'react-native-svg';
import type { Atlas } from '@/geo/atlas';
import { overlaps, sizeOf } from '@/geo/bounds';
import { featuresOfKind } from '@/geo/catalog';
import { detailAt, ringsWithin } from '@/geo/detail';
import { HAWAII_ID, inRegion } from '@/geo/framing';
import { useMapColors } from '@/hooks/useMapColors';
import type { Bounds, Feature, FeatureKind } from '@/types/geography';
import type { Scene } from '@/types/map';

interface Props {
  atlas: Atlas;
  scene: Scene;
  zoom: number;
  /** The part of the map to draw. */
  view: Bounds;
  /** Coarse and without lines: for the backdrop, which is only glimpsed during a gesture. */
  rough?: boolean;
}

const rectOf = (bounds: Bounds) => ({ x: bounds[0], y: bounds[1], ...sizeOf(bounds) });

/** Land, water and the scene's shapes. Shapes that share a paint are drawn as one path. */
export function Ground({ atlas, scene, zoom, view, rough }: Props) {
  const colors = useMapColors();
  const detail = rough ? 'coarse' : detailAt(zoom);
  const line = (points: number) => (rough ? 0 : points / zoom);
  const outline = ({ id }: Feature) => atlas.outlines[id]!;
  const inView = (feature: Feature) => overlaps(outline(feature).bounds, view);
  const joined = (features: readonly Feature[]) => features.map((f) => outline(f)[detail]).join('');
  const shown = (kind: FeatureKind) => scene.features.filter((f) => f.kind === kind && inView(f));
  const withTint = (all: Feature[], tint: number) => all.filter((f) => outline(f).tint === tint);

  const isHawaii = scene.region === 'hawaii';
  const states = featuresOfKind('state').filter((s) => (isHawaii ? s.id === HAWAII_ID : inView(s)));
  const land = joined(states) + (isHawaii ? '' : atlas.districtOfColumbia[detail]);
  const tinted = { states, slots: shown('state'), terrain: [] }[scene.ground];
  const dimmed = joined(states.filter((state) => !inRegion(state, scene.region)));
  const neighborPaint = {
    fill: colors.neighbor,
    stroke: colors.neighborEdge,
    strokeWidth: line(0.6),
  };
  const rivers = joined(shown('river'));

  return (
    <G fillRule="evenodd" strokeLinejoin="round" strokeLinecap="round">
      <Rect {...rectOf(view)} fill={colors.sea} />
      {!isHawaii && (
        <>
          <Path d={ringsWithin(atlas.neighbors[detail], view)} {...neighborPaint} />
          {atlas.insets.map((inset) => (
            <Rect key={inset[0]} {...rectOf(inset)} fill={colors.sea} />
          ))}
          <Path d={atlas.insetNeighbors[detail]} {...neighborPaint} />
          <G fill="none" stroke={colors.frame} strokeWidth={line(1)}>
            {atlas.insets.map((inset) => (
              <Rect key={inset[0]} {...rectOf(inset)} />
            ))}
          </G>
        </>
      )}
      <Path d={land} fill={scene.ground === 'slots' ? colors.slot : colors.land} />
      {colors.states.map((fill, tint) => (
        <Path key={fill} d={joined(withTint(tinted, tint))} fill={fill} />
      ))}
      {scene.ground === 'terrain' &&
        atlas.terrain.map((band, index) => (
          <Path
            key={index}
            d={ringsWithin(band[detail], isHawaii ? outline(states[0]!).bounds : view)}
            fill={colors.terrain[index]}
          />
        ))}
      <Path d={joined(shown('island'))} fill={colors.states[0]} />
      <Path
        d={land}
        fill="none"
        stroke={colors.border}
        strokeWidth={line(zoom > 0.7 ? 0.9 : 0.6)}
      />
      <Path
        d={dimmed}
        fill={colors.veil}
        fillOpacity={0.8}
        stroke={colors.veil}
        strokeOpacity={0.6}
        strokeWidth={line(1)}
      />
      {colors.ranges.map((ink, tint) => (
        <Path
          key={ink}
          d={joined(withTint(shown('range'), tint))}
          fill={ink}
          fillOpacity={0.3}
          stroke={ink}
          strokeWidth={line(1.5)}
        />
      ))}
      <Path
        d={joined(shown('lake'))}
        fill={colors.water}
        stroke={colors.waterEdge}
        strokeWidth={line(1)}
      />
      <Path
        d={rivers}
        fill="none"
        stroke={colors.waterEdge}
        strokeWidth={line(zoom > 0.7 ? 2.4 : 1.8)}
      />
    </G>
  );
}
