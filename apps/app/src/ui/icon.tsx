import type { ComponentType, ReactElement } from 'react';
import { View } from 'react-native';
import { useColors, type Tone } from './theme';

/** Import each by itself, as `lucide-react-native/icons/heart`: the package's index holds them all. */
export type Glyph = ComponentType<{ size?: number; color?: string; fill?: string }>;

interface IconProps {
  of: Glyph;
  size?: number;
  tone?: Tone;
  filled?: boolean;
}

export function Icon({ of: Shape, size = 20, tone = 'text', filled }: IconProps): ReactElement {
  const color = useColors()[tone];
  return (
    <View aria-hidden>
      <Shape size={size} color={color} fill={filled ? color : 'none'} />
    </View>
  );
}
