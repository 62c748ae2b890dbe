import Ionicons from '@expo/vector-icons/Ionicons';
import { View } from 'react-native';
import type { ColorName } from '@/constants/colors';
import { useColors } from '@/hooks/useColors';

export type IconName = keyof typeof Ionicons.glyphMap;

interface Props {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** Decoration only: the words beside an icon carry its meaning. */
export function Icon({ name, size = 20, color = 'secondaryText' }: Props) {
  const colors = useColors();
  return (
    <View aria-hidden testID={`icon-${name}`} style={{ width: size, height: size }}>
      <Ionicons name={name} size={size} color={colors[color]} style={{ lineHeight: size }} />
    </View>
  );
}
