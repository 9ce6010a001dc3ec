import { type Href, router } from 'expo-router';
import type { ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from './button';
import { Column, Line } from './stack';
import { Text } from './text';
import { useColors, useLayout } from './theme';
import { size, space } from './tokens';

export interface ScreenProps {
  title: string;
  /** Where Back leads if the screen was opened by a link, with nothing behind it. */
  back?: Href;
  aboveTitle?: ReactNode;
  subtitle?: ReactNode;
  action?: ReactNode;
  footer?: ReactNode;
  width?: number;
  /** False for a screen that holds a list of its own. It then scrolls only where the list would have no room. */
  scrolls?: boolean;
  /** It stands beside another screen, which is the main one. */
  isPane?: boolean;
  children?: ReactNode;
}

export const goBack = (fallback: Href): void =>
  router.canGoBack() ? router.back() : router.replace(fallback);

export function Screen({
  title,
  back,
  aboveTitle,
  subtitle,
  action,
  footer,
  width = size.form,
  scrolls = true,
  isPane,
  children,
}: ScreenProps) {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const { gutter } = useLayout();
  const page = {
    width: '100%',
    maxWidth: width + 2 * gutter,
    alignSelf: 'center',
    paddingHorizontal: gutter,
  } as const;

  const content = (
    <Column
      role={isPane ? 'region' : 'main'}
      aria-label={isPane ? title : undefined}
      style={[
        page,
        { paddingTop: back ? space.sm : gutter },
        scrolls ? { paddingBottom: space.xl + insets.bottom } : { flexGrow: 1 },
      ]}
    >
      {back && (
        <Line style={{ justifyContent: 'space-between', marginLeft: -space.sm, marginBottom: -space.sm }}>
          <Button variant="text" icon="back" label="Back" onPress={() => goBack(back)} />
          {action}
        </Line>
      )}
      {aboveTitle}
      <Line style={{ flexWrap: 'wrap', justifyContent: 'space-between' }}>
        <View style={{ minHeight: size.touch, flexShrink: 1, justifyContent: 'center', gap: 2 }}>
          <Text role="heading" aria-level={1} variant="title">
            {title}
          </Text>
          {subtitle}
        </View>
        {!back && action}
      </Line>
      {children}
    </Column>
  );

  return (
    <KeyboardAvoidingView behavior="padding" style={{ flex: 1, backgroundColor: colors.bg }}>
      <View style={{ flex: 1, paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right }}>
        <ScrollView
          keyboardShouldPersistTaps="handled"
          alwaysBounceVertical={scrolls}
          contentContainerStyle={{ flexGrow: 1 }}
        >
          {content}
        </ScrollView>
      </View>
      {footer && (
        <View
          style={{
            paddingTop: space.md,
            paddingBottom: space.md + insets.bottom,
            borderTopWidth: 1,
            borderColor: colors.line,
            backgroundColor: colors.surface,
          }}
        >
          <Column gap="sm" style={page}>
            {footer}
          </Column>
        </View>
      )}
    </KeyboardAvoidingView>
  );
}
