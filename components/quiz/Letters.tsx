import { StyleSheet, Text, View, type TextStyle } from 'react-native';
import { gap } from '@/constants/theme';
import { useColors } from '@/hooks/useColors';
import { blanksText, spokenLetters, type Slot } from '@/rules/blanks';
import { compareLetters, type ComparedLetter } from '@/rules/letterDiff';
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

function Marked({ letters, style }: { letters: ComparedLetter[]; style: TextStyle }) {
  const colors = useColors();
  const paint = { color: colors.wrong, backgroundColor: colors.wrongTint };
  return letters.map(({ letter, differs }, index) =>
    differs ? (
      <Text key={index} testID="marked-letter" style={[style, paint]}>
        {letter}
      </Text>
    ) : (
      letter
    ),
  );
}

/** The right spelling with the missed letters underlined, then any stray ones struck out. */
export function RightSpelling({ name, attempted }: { name: string; attempted: string }) {
  const tried = compareLetters(attempted, name);
  return (
    <View style={styles.pair}>
      <Type kind="title" style={styles.spelling}>
        <Marked letters={compareLetters(name, attempted)} style={styles.missed} />
      </Type>
      {tried.some(({ differs }) => differs) && (
        <Type color="secondaryText">
          {'not '}
          <Marked letters={tried} style={styles.stray} />
        </Type>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  // Wide enough that blanks side by side can be counted.
  blanks: { letterSpacing: 3.5, lineHeight: 32 },
  spelling: { letterSpacing: 1, fontWeight: '500' },
  missed: { fontWeight: '800', textDecorationLine: 'underline' },
  stray: { fontWeight: '700', textDecorationLine: 'line-through' },
  pair: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: gap.xs },
});
