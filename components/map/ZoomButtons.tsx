import { StyleSheet, View } from 'react-native';
import { gap } from '@/constants/theme';
import type { Bounds } from '@/types/geography';
import { IconButton } from '../IconButton';

interface Props {
  place: Bounds;
  onZoom: (factor: number) => void;
  onFit: () => void;
}

export function ZoomButtons({ place, onZoom, onFit }: Props) {
  return (
    <View style={[styles.column, { left: place[0], top: place[1] }]}>
      <IconButton raised icon="add" label="Zoom in" onPress={() => onZoom(2)} />
      <IconButton raised icon="remove" label="Zoom out" onPress={() => onZoom(0.5)} />
      <IconButton raised icon="scan-outline" label="Fit the region" onPress={onFit} />
    </View>
  );
}

const styles = StyleSheet.create({ column: { position: 'absolute', gap: gap.xs } });
