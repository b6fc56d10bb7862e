import { cleanText, countCodePoints, formatNumber } from '@anime/domain/text';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useState, type ComponentRef, type ReactElement, type ReactNode, type Ref } from 'react';
import { TextInput, type TextInputProps } from 'react-native';
import { IconButton } from './button';
import { Column, Row } from './layout';
import { FONT_FAMILY, Text } from './text';
import { makeStyles, useColors } from './theme';

const useStyles = makeStyles((colors) => ({
  box: { borderRadius: 12, borderWidth: 1, borderColor: colors.border, backgroundColor: colors.card },
  invalid: { borderColor: colors.danger },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 46,
    padding: 12,
    borderRadius: 11,
    fontFamily: FONT_FAMILY,
    fontSize: 16,
    color: colors.text,
  },
}));

export interface TextFieldProps extends TextInputProps {
  label: string;
  /** Keeps the label for screen readers only. */
  hidesLabel?: boolean;
  hint?: string;
  error?: string;
  /** Shows a counter. Typing past it is allowed, so that nothing pasted is cut. */
  limit?: number;
  leading?: ReactNode;
  trailing?: ReactNode;
  ref?: Ref<ComponentRef<typeof TextInput>>;
}

export function TextField({
  label,
  hidesLabel,
  hint,
  error,
  limit,
  leading,
  trailing,
  secureTextEntry,
  style,
  ...props
}: TextFieldProps): ReactElement {
  const [styles, colors] = [useStyles(), useColors()];
  const [isRevealed, setRevealed] = useState(false);
  const length = limit ? countCodePoints(cleanText(props.value ?? '', !!props.multiline)) : 0;
  return (
    <Column gap={4}>
      {!hidesLabel && (
        <Text variant="small" bold>
          {label}
        </Text>
      )}
      <Row gap={0} style={[styles.box, !!error && styles.invalid]}>
        {leading}
        <TextInput
          aria-label={label}
          {...{ 'aria-invalid': !!error }}
          placeholderTextColor={colors.muted}
          textAlignVertical={props.multiline ? 'top' : 'center'}
          secureTextEntry={secureTextEntry && !isRevealed}
          {...props}
          style={[styles.input, style]}
        />
        {secureTextEntry && (
          <IconButton
            icon={isRevealed ? EyeOff : Eye}
            tone="muted"
            label={isRevealed ? 'Ocultar' : 'Mostrar'}
            onPress={() => setRevealed(!isRevealed)}
          />
        )}
        {trailing}
      </Row>
      {error || hint || limit ? (
        <Row align="flex-start">
          <Column fill>
            <Text variant="caption" tone={error ? 'danger' : 'muted'} role={error ? 'alert' : undefined}>
              {error ?? hint}
            </Text>
          </Column>
          {limit ? (
            <Text
              variant="caption"
              tone={length > limit ? 'danger' : 'muted'}
            >{`${formatNumber(length)}/${formatNumber(limit)}`}</Text>
          ) : null}
        </Row>
      ) : null}
    </Column>
  );
}
