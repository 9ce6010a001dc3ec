import { createContext, type ReactNode, use } from 'react';
import { KeyboardAvoidingView, Modal, ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Column } from './stack';
import { Text } from './text';
import { useColors, useLayout } from './theme';
import { radius, space } from './tokens';

/** On a phone a dialog lies over everything, so it must step aside by itself while the app is locked. */
export const IsLocked = createContext(false);

interface Props {
  title: string;
  /** On a narrow screen it stands at the bottom, within reach of a thumb. */
  isSheet?: boolean;
  /** By Escape, or Android's back button. */
  onDismiss(): void;
  children: ReactNode;
}

/** iOS shows one at a time, so take one away to show the next. */
export function Dialog({ title, isSheet, onDismiss, children }: Props) {
  const [colors, insets, { hasRail }] = [useColors(), useSafeAreaInsets(), useLayout()];
  const isAtBottom = isSheet && !hasRail;
  return (
    <Modal
      transparent
      visible={!use(IsLocked)}
      aria-label={title}
      supportedOrientations={['portrait', 'landscape']}
      onRequestClose={onDismiss}
    >
      <KeyboardAvoidingView behavior="padding" style={[styles.scrim, { paddingTop: insets.top }]}>
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={isAtBottom ? styles.bottom : styles.middle}
        >
          <Column
            style={[
              isAtBottom ? [styles.sheet, { paddingBottom: space.lg + insets.bottom }] : styles.box,
              { backgroundColor: colors.surface },
            ]}
          >
            <Text role="heading" aria-level={2} variant="heading">
              {title}
            </Text>
            {children}
          </Column>
        </ScrollView>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1, backgroundColor: '#00000080' },
  middle: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: space.xl },
  bottom: { flexGrow: 1, justifyContent: 'flex-end' },
  box: { width: '100%', maxWidth: 420, padding: space.xl, borderRadius: radius.card },
  sheet: { padding: space.lg, borderTopLeftRadius: radius.card, borderTopRightRadius: radius.card },
});
