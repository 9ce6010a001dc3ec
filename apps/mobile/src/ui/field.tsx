import { type ReactNode, type Ref, useId, useState } from 'react';
import { TextInput, type TextInputProps } from 'react-native';
import { Column, Line } from './stack';
import { ErrorNote } from './status';
import { fontFamily, Text } from './text';
import { useColors } from './theme';
import { radius, size, space } from './tokens';

export interface FieldProps extends TextInputProps {
  label: string;
  /** For a search box, whose placeholder says the same. */
  hideLabel?: boolean;
  hint?: string;
  error?: string;
  leading?: ReactNode;
  trailing?: ReactNode;
  /** Stands in for the text while the field is not in use. */
  mask?: string;
  ref?: Ref<TextInput>;
}

export function Field({
  label,
  hideLabel,
  hint,
  error,
  leading,
  trailing,
  mask,
  onBlur,
  ...input
}: FieldProps) {
  const colors = useColors();
  const [isFocused, setFocused] = useState(false);
  const noteId = useId();
  const borderWidth = error || isFocused ? 2 : 1;
  return (
    <Column gap="xs">
      {!hideLabel && <Text variant="label">{label}</Text>}
      <Line
        style={{
          borderWidth,
          // Makes up for the border, so that nothing moves when it thickens.
          padding: 2 - borderWidth,
          paddingRight: space.md - borderWidth,
          borderRadius: radius.control,
          borderColor: colors[error ? 'danger' : isFocused ? 'accent' : 'control'],
          backgroundColor: colors.surface,
          // Among several fields that are red, this shows which one has the focus.
          ...(error && isFocused && { boxShadow: `0 0 0 2px ${colors.danger}` }),
        }}
      >
        {leading}
        <TextInput
          aria-label={label}
          aria-invalid={Boolean(error)}
          aria-describedby={error || hint ? noteId : undefined}
          placeholderTextColor={colors.muted}
          // iOS leaves a field that scrolls by itself under the keyboard. This one grows instead.
          scrollEnabled={false}
          {...input}
          value={(!isFocused && input.value && mask) || input.value}
          onFocus={() => setFocused(true)}
          onBlur={(event) => {
            setFocused(false);
            onBlur?.(event);
          }}
          style={[
            {
              flex: 1,
              minWidth: 0,
              minHeight: input.multiline ? 110 : size.control - 4,
              padding: space.md,
              textAlignVertical: input.multiline ? 'top' : 'center',
              fontFamily,
              fontSize: 17,
              color: colors.text,
            },
            input.style,
          ]}
        />
        {trailing}
      </Line>
      {hint && !error ? (
        <Text id={noteId} variant="secondary">
          {hint}
        </Text>
      ) : null}
      <ErrorNote id={noteId} message={error} />
    </Column>
  );
}
