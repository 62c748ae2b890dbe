import { ScrollView, StyleSheet } from 'react-native';
import { gap } from '@/constants/theme';
import { useColors } from '@/hooks/useColors';
import type { Feature } from '@/types/geography';
import { ListDialog } from '../ListDialog';
import { Touch } from '../Touch';
import { Type } from '../Type';

interface Props {
  prompt: string;
  /** In the catalog's order, which does not depend on the question. */
  features: readonly Feature[];
  labelOf: (feature: Feature) => string;
  onChoose: (feature: Feature) => void;
  onClose: () => void;
}

/** Answering without the map. Every row is there at once, for a screen reader to count and reach. */
export function ChoiceList({ prompt, features, labelOf, onChoose, onClose }: Props) {
  const borderColor = useColors().hairline;
  return (
    <ListDialog title={prompt} onClose={onClose}>
      <ScrollView>
        {features.map((feature) => (
          <Touch
            key={feature.id}
            testID="choice"
            label={labelOf(feature)}
            style={[styles.row, { borderColor }]}
            onPress={() => {
              onClose();
              onChoose(feature);
            }}
          >
            <Type>{labelOf(feature)}</Type>
          </Touch>
        ))}
      </ScrollView>
    </ListDialog>
  );
}

const styles = StyleSheet.create({
  row: {
    justifyContent: 'center',
    minHeight: 52,
    paddingHorizontal: gap.m,
    paddingVertical: gap.xs,
    borderBottomWidth: 1,
  },
});
