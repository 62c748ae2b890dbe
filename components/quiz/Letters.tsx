import { StyleSheet, Text, View } from 'react-native';
import { useColors } from '@/hooks/useColors';
import { blanksText, spokenLetters, type Slot } from '@/rules/blanks';
import { compareLetters } from '@/rules/letterDiff';
import { Type } from '../Type';

export function Blanks({ slots }: { slots: readonly Slot[] }) {
  return (
    <View accessible role="img" aria-label={spokenLetters(slots)}>
      <Type kind="title" testID="blanks" style={styles.blanks}>
        {blanksText(slots)}
      </Type>
    </View>
  );
}

/** The right spelling, with the letters that `attempted` lacks underlined and in color. */
export function RightSpelling({ name, attempted }: { name: string; attempted: string }) {
  const colors = useColors();
  const missed = [styles.missed, { color: colors.wrong, backgroundColor: colors.wrongTint }];
  return (
    <Type kind="title" style={styles.spelling}>
      {compareLetters(name, attempted).map(({ letter, differs }, index) =>
        differs ? (
          <Text key={index} testID="missed-letter" style={missed}>
            {letter}
          </Text>
        ) : (
          letter
        ),
      )}
    </Type>
  );
}

const styles = StyleSheet.create({
  // Wide enough that blanks side by side can be counted.
  blanks: { letterSpacing: 3.5, lineHeight: 32 },
  spelling: { letterSpacing: 1, fontWeight: '500' },
  missed: { fontWeight: '800', textDecorationLine: 'underline' },
});
