import { type ReactNode, useEffect } from 'react';
import { AppState, KeyboardAvoidingView, Modal, Platform, ScrollView } from 'react-native';
import { Button } from './button';
import { Column } from './stack';
import { ErrorNote } from './status';
import { Text } from './text';
import { useColors } from './theme';
import { radius, space } from './tokens';

export interface ConfirmDialogProps {
  title: string;
  text: string;
  confirmLabel: string;
  cancelLabel?: string;
  /** The action destroys nothing, so it is the main button, and the owner may leave to fetch a code. */
  isHarmless?: boolean;
  busy?: boolean;
  error?: string;
  children?: ReactNode;
  onConfirm(): void;
  onCancel(): void;
}

export function ConfirmDialog({
  title,
  text,
  confirmLabel,
  cancelLabel = 'Cancel',
  isHarmless,
  busy,
  error,
  children,
  onConfirm,
  onCancel,
}: ConfirmDialogProps) {
  const backgroundColor = useColors().surface;
  // On a phone a dialog lies over everything, and would come back on top of the lock screen.
  useEffect(() => {
    if (Platform.OS === 'web' || isHarmless) return;
    const subscription = AppState.addEventListener('change', (state) => state === 'background' && onCancel());
    return () => subscription.remove();
  }, [onCancel, isHarmless]);
  return (
    <Modal transparent aria-label={title} onRequestClose={onCancel}>
      <KeyboardAvoidingView behavior="padding" style={{ flex: 1, backgroundColor: '#00000080' }}>
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={{
            flexGrow: 1,
            alignItems: 'center',
            justifyContent: 'center',
            padding: space.xl,
          }}
        >
          <Column
            style={{
              width: '100%',
              maxWidth: 420,
              padding: space.xl,
              borderRadius: radius.card,
              backgroundColor,
            }}
          >
            <Text role="heading" aria-level={2} variant="heading">
              {title}
            </Text>
            <Text color="muted">{text}</Text>
            {children}
            <ErrorNote message={error} />
            <Button variant="soft" label={cancelLabel} onPress={onCancel} />
            <Button
              variant={isHarmless ? 'filled' : 'danger'}
              label={confirmLabel}
              busy={busy}
              busyLabel="One moment…"
              onPress={onConfirm}
            />
          </Column>
        </ScrollView>
      </KeyboardAvoidingView>
    </Modal>
  );
}
