import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { gap } from '@/constants/theme';
import { useScreenShape } from '@/hooks/useScreenShape';
import { MapScreen } from '../map/MapScreen';
import type { MapContent } from '../map/MapView';
import { PanelColumn } from '../map/Panel';

interface Props {
  map: MapContent;
  top: ReactNode;
  bottom: ReactNode;
  children?: ReactNode;
}

/** Bars above and below the map; on a phone on its side, both stand at the left. */
export function ActivityLayout({ map, top, bottom, children }: Props) {
  const parts = useScreenShape().isFlat
    ? {
        aside: (
          <ScrollView keyboardShouldPersistTaps="always" contentContainerStyle={styles.side}>
            {top}
            {bottom}
          </ScrollView>
        ),
      }
    : {
        header: <PanelColumn>{top}</PanelColumn>,
        footer: <PanelColumn style={styles.footer}>{bottom}</PanelColumn>,
      };
  return (
    <MapScreen map={map} {...parts}>
      {children}
    </MapScreen>
  );
}

const styles = StyleSheet.create({
  side: { gap: gap.xs, paddingHorizontal: gap.xs, paddingBottom: gap.xxs },
  footer: { flexShrink: 1 },
});
