import { StyleSheet, View } from 'react-native';
import type { IconName } from '@/components/Icon';
import { Row } from '@/components/Row';
import { Touch } from '@/components/Touch';
import { Type } from '@/components/Type';
import { corner } from '@/constants/theme';
import { useColors } from '@/hooks/useColors';

interface Props {
  icon: IconName;
  title: string;
  detail: string;
  on: boolean;
  onChange: (on: boolean) => void;
}

export function SwitchRow({ on, onChange, ...row }: Props) {
  const colors = useColors();
  return (
    <Touch
      role="switch"
      label={`${row.title}, ${row.detail}`}
      aria-checked={on}
      onPress={() => onChange(!on)}
    >
      <Row
        {...row}
        trailing={
          <View style={styles.state}>
            <View
              style={[
                styles.track,
                on && styles.on,
                { backgroundColor: on ? colors.accentText : colors.outline },
              ]}
            >
              <View style={[styles.thumb, { backgroundColor: colors.onFill }]} />
            </View>
            <Type kind="tag" color="secondaryText">
              {on ? 'On' : 'Off'}
            </Type>
          </View>
        }
      />
    </Touch>
  );
}

// Drawn here, because React Native's Switch is too small to press and cannot sit in a button.
const styles = StyleSheet.create({
  state: { alignItems: 'center' },
  track: { width: 46, padding: 3, borderRadius: corner.round },
  on: { alignItems: 'flex-end' },
  thumb: { width: 22, height: 22, borderRadius: corner.round },
});
