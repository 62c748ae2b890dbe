import { memo } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { scheduleOnRN } from 'react-native-worklets';
import { corner, gap } from '@/constants/theme';
import { useColors } from '@/hooks/useColors';
import type { PieceDrag } from '@/hooks/usePieceDrag';
import type { Feature } from '@/types/geography';
import { Panel } from '../map/Panel';
import { Touch } from '../Touch';
import { Type } from '../Type';
import { PieceShape } from './PieceShape';

/** A finger that moves this far up or down is dragging a piece; sideways, it scrolls the tray. */
const LIFT = 6;

interface PieceProps {
  piece: Feature;
  isChosen: boolean;
  drag: PieceDrag;
}

const TrayPiece = memo(function TrayPiece({ piece, isChosen, drag }: PieceProps) {
  const colors = useColors();
  const { finger, choose, lift, drop } = drag;
  const { id } = piece;
  const pan = Gesture.Pan()
    .withTestId(`piece-${id}`)
    .activeOffsetY([-LIFT, LIFT])
    .onStart(({ absoluteX: x, absoluteY: y }) => {
      'worklet';
      finger.set({ x, y });
      scheduleOnRN(lift, id, { x, y });
    })
    .onUpdate(({ absoluteX: x, absoluteY: y }) => {
      'worklet';
      finger.set({ x, y });
    })
    .onEnd(({ absoluteX: x, absoluteY: y }, isReleased) => {
      'worklet';
      scheduleOnRN(drop, isReleased ? { x, y } : null);
    });
  const chosen = { borderColor: colors.accent, backgroundColor: colors.accentTint };
  return (
    <GestureDetector gesture={pan} touchAction="pan-x">
      <View collapsable={false}>
        <Touch
          testID="piece"
          role="radio"
          aria-checked={isChosen}
          label={piece.name}
          onPress={() => choose(id)}
          style={[styles.piece, isChosen && chosen]}
        >
          <PieceShape piece={piece} width={64} height={48} />
          <Type kind="tag">{piece.name}</Type>
        </Touch>
      </View>
    </GestureDetector>
  );
});

interface Props {
  pieces: readonly Feature[];
  chosen: Feature;
  drag: PieceDrag;
}

export function Tray({ pieces, chosen, drag }: Props) {
  return (
    <Panel testID="tray" role="radiogroup" aria-label="Pieces" style={styles.tray}>
      <FlatList
        horizontal
        data={pieces}
        initialNumToRender={6}
        contentContainerStyle={styles.pieces}
        renderItem={({ item }) => <TrayPiece piece={item} isChosen={item === chosen} drag={drag} />}
      />
    </Panel>
  );
}

const styles = StyleSheet.create({
  tray: { minHeight: 88, overflow: 'hidden' },
  pieces: { gap: gap.xxs, padding: gap.xxs },
  piece: {
    alignItems: 'center',
    padding: 5,
    borderWidth: 2,
    borderColor: 'transparent',
    borderRadius: corner.control,
  },
});
