import type { ErrorBoundaryProps } from 'expo-router';
import { useEffect } from 'react';
import { sendCrash } from '../../data/crashes';
import { Button } from '../../ui/button';
import { EmptyState } from '../../ui/placeholders';
import { Screen } from '../../ui/screen';
import { Theme } from '../../ui/theme';

export function ErrorScreen({ error, retry }: ErrorBoundaryProps) {
  useEffect(() => sendCrash(error), [error]);
  return (
    <Theme>
      <Screen title="Something went wrong">
        <EmptyState
          icon="alert"
          title="This screen could not be shown"
          text="Everything you saved is safe."
          action={<Button label="Try again" onPress={retry} />}
        />
      </Screen>
    </Theme>
  );
}
