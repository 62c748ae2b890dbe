import { StyleSheet, View, type ViewProps } from 'react-native';
import { corner, floating, gap } from '@/constants/theme';
import { useColors } from '@/hooks/useColors';
import { useScreenShape } from '@/hooks/useScreenShape';
import { Button } from '../Button';
import { Icon } from '../Icon';
import { Touch } from '../Touch';
import { Type } from '../Type';
import type { RoundDialog } from './activityProps';

interface KeyProps {
  onPress: () => void;
  style?: ViewProps['style'];
}

export function AnswerKeyButton({ onPress, style }: KeyProps) {
  const { hasLargeText } = useScreenShape();
  return (
    <Touch label="Answer Key, counts as a hint" onPress={onPress} style={[styles.key, style]}>
      {!hasLargeText && <Icon name="key-outline" size={18} color="text" />}
      <View style={styles.words}>
        <Type kind="control">Answer Key</Type>
        <Type kind="tag" color="secondaryText" style={styles.cost}>
          {hasLargeText ? 'uses a hint' : 'counts as a hint'}
        </Type>
      </View>
    </Touch>
  );
}

export function HelpButtons({ onOpen }: { onOpen: (dialog: RoundDialog) => void }) {
  const raised = { ...floating, backgroundColor: useColors().card, borderWidth: 0, flexGrow: 1 };
  return (
    <View style={styles.row}>
      <Button
        kind="outlined"
        icon="list"
        label="List"
        onPress={() => onOpen('list')}
        style={raised}
      />
      <AnswerKeyButton onPress={() => onOpen('key')} style={raised} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: gap.xs },
  key: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    flexShrink: 1,
    gap: 6,
    paddingHorizontal: gap.xs,
    borderRadius: corner.card,
  },
  words: { flexShrink: 1 },
  cost: { fontWeight: '400' },
});
