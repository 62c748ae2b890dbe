import type { ReactNode } from 'react';
import { View } from 'react-native';
import { gap } from '@/constants/theme';
import { Type } from './Type';

interface Props {
  title: string;
  /** A line of help under the content. */
  note?: string | null;
  children: ReactNode;
}

export function Section({ title, note, children }: Props) {
  return (
    <View style={{ gap: gap.xs }}>
      <Type kind="tag" color="secondaryText" role="heading" aria-level={2}>
        {title}
      </Type>
      {children}
      {note ? (
        <Type kind="detail" color="secondaryText">
          {note}
        </Type>
      ) : null}
    </View>
  );
}
