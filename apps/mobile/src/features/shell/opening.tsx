import { SECOND } from '@organizer/core/dates/instant';
import { useEffect, useState } from 'react';
import { databaseAccess } from '../../platform/database-access';
import { Button } from '../../ui/button';
import { EmptyState, Skeleton } from '../../ui/placeholders';
import { Screen } from '../../ui/screen';

function useHasPassed(delay: number): boolean {
  const [hasPassed, setPassed] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setPassed(true), delay);
    return () => clearTimeout(timer);
  }, [delay]);
  return hasPassed;
}

/** Shown until the device's copy is open, which in a browser has to wait for any other tab. */
export function Opening({ hasFailed }: { hasFailed: boolean }) {
  const [isNoticeable, isSlow] = [useHasPassed(SECOND / 2), useHasPassed(3 * SECOND)];
  if (!isNoticeable && !hasFailed) return null;

  return (
    <Screen title="Opening…">
      {hasFailed ? (
        <EmptyState
          icon="alert"
          title="Your copy could not be opened"
          text="Nothing is lost. Close the app and open it again. In a browser, private windows cannot keep a copy."
        />
      ) : isSlow && databaseAccess.takeOver ? (
        <EmptyState
          icon="waiting"
          title="Is the app open in another tab?"
          text="It works in one tab at a time. Save what you are typing there first."
          action={<Button label="Use it here" onPress={databaseAccess.takeOver} />}
        />
      ) : (
        <Skeleton />
      )}
    </Screen>
  );
}
