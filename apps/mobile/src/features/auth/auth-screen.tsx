import { type ReactNode, useState } from 'react';
import type { FieldValues, FormState } from 'react-hook-form';
import { messageOf, Unreachable } from '../../data/http';
import { Button } from '../../ui/button';
import { FormField, type FormFieldProps } from '../../ui/form-field';
import { IconTile } from '../../ui/icon';
import { Screen } from '../../ui/screen';
import { Column, Line } from '../../ui/stack';
import { ErrorNote } from '../../ui/status';
import { Text } from '../../ui/text';
import { space } from '../../ui/tokens';
import { LocalMailNotice } from '../shell/local-mail-notice';

export const signInMessageOf = (error: unknown): string =>
  error instanceof Unreachable ? 'Can’t reach sign-in, try again.' : messageOf(error);

interface Props<Values extends FieldValues> {
  title: string;
  text: string;
  isFirst?: boolean;
  state: FormState<Values>;
  submitLabel: string;
  onSubmit(): void;
  children: ReactNode;
  otherWays?: ReactNode;
}

const brand = (
  <Line gap="md" style={{ marginTop: space.lg, marginBottom: space.xxl }}>
    <IconTile name="logo" tone="brand" />
    <Text variant="section">Personal Asset Organizer</Text>
  </Line>
);

export const AuthScreen = <Values extends FieldValues>({
  title,
  text,
  isFirst,
  state,
  submitLabel,
  onSubmit,
  children,
  otherWays,
}: Props<Values>) => (
  <Screen title={title} width={420} {...(isFirst ? { aboveTitle: brand } : { back: '/sign-in' })}>
    <Text color="muted">{text}</Text>
    <Column gap="lg" style={{ marginVertical: space.md }}>
      {children}
      <ErrorNote message={state.errors.root?.message} />
    </Column>
    <Button label={submitLabel} busy={state.isSubmitting} busyLabel="One moment…" onPress={onSubmit} />
    {otherWays}
    <LocalMailNotice />
  </Screen>
);

export function PasswordField<Values extends FieldValues>(props: FormFieldProps<Values>) {
  const [isShown, setShown] = useState(false);
  const toggle = (
    <Button variant="text" label={isShown ? 'Hide' : 'Show'} onPress={() => setShown(!isShown)} />
  );
  return (
    <FormField
      {...props}
      secureTextEntry={!isShown}
      autoCapitalize="none"
      autoCorrect={false}
      trailing={toggle}
    />
  );
}

export const codeInput = {
  label: 'Code',
  inputMode: 'numeric',
  autoComplete: 'one-time-code',
  autoFocus: true,
} as const;
