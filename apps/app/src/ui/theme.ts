import {
  StyleSheet,
  useColorScheme,
  useWindowDimensions,
  type ImageStyle,
  type TextStyle,
  type ViewStyle,
} from 'react-native';
import { usePreferences } from '../api/preferences';

const dark = {
  background: '#121218',
  card: '#1C1C26',
  raised: '#262633',
  border: '#30303F',
  text: '#F2F2F7',
  muted: '#A8A8B8',
  accent: '#FF8A5C',
  onAccent: '#1A0D07',
  accentSoft: '#38251F',
  danger: '#FF8F8F',
  dangerSoft: '#3D1D22',
  warning: '#FFE08A',
  warningSoft: '#3A3012',
  success: '#7FDDA0',
};

const light: Colors = {
  background: '#FAFAFC',
  card: '#FFFFFF',
  raised: '#EEEEF4',
  border: '#DCDCE6',
  text: '#17171F',
  muted: '#5A5A6B',
  accent: '#B83C0E',
  onAccent: '#FFFFFF',
  accentSoft: '#FDEBE3',
  danger: '#B3261E',
  dangerSoft: '#FCE8E6',
  warning: '#664D00',
  warningSoft: '#FFF3C9',
  success: '#1B6E3A',
};

export type Colors = typeof dark;
export type Tone = 'text' | 'muted' | 'accent' | 'onAccent' | 'danger' | 'warning' | 'success';

export const TOUCH_SIZE = 44;
export const GUTTER = 16;
export const WIDTHS = { form: 480, reading: 760, wide: 1120 } as const;

export function useIsDark(): boolean {
  const [choice, system] = [usePreferences((preferences) => preferences.theme), useColorScheme()];
  return (choice === 'system' ? system : choice) !== 'light';
}

export function useColors(): Colors {
  return useIsDark() ? dark : light;
}

/** A window with room for the side rail and for grids. */
export function useIsWide(): boolean {
  return useWindowDimensions().width >= 840;
}

/** A hook that gives the styles of the present theme. Each theme's are built once. */
export function makeStyles<Styles extends Record<string, ViewStyle | TextStyle | ImageStyle>>(
  build: (colors: Colors) => Styles,
): () => Styles {
  const built = new Map<Colors, Styles>();
  return function useStyles() {
    const colors = useColors();
    if (!built.has(colors)) built.set(colors, StyleSheet.create(build(colors) as never));
    return built.get(colors) as Styles;
  };
}

/** A background that fades through the colours, downwards unless an angle says otherwise. */
export function gradient(colors: readonly string[], degrees = 180): ViewStyle {
  return { backgroundImage: `linear-gradient(${degrees}deg, ${colors.join(', ')})` };
}
