import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { gap } from '@/constants/theme';
import { TONES } from '@/constants/tones';
import type { Feedback } from '@/rules/feedback';
import { Icon } from '../Icon';
import { Type } from '../Type';

/** An icon and words, never color alone. */
export function FeedbackLine({ feedback, children }: { feedback: Feedback; children?: ReactNode }) {
  const { icon, ink } = TONES[feedback.tone];
  return (
    <View testID="feedback" style={styles.line}>
      <Icon name={icon} size={24} color={ink} />
      <View style={styles.words}>
        <Type kind="control" color={ink}>
          {feedback.text}
        </Type>
        {children}
        {feedback.detail && <Type kind="detail">{feedback.detail}</Type>}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: gap.xs, flexShrink: 1 },
  words: { flex: 1 },
});
