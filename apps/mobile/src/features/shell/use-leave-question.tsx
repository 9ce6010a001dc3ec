import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { type ReactNode, useEffect, useState } from 'react';
import { guardExits } from '../../platform/exits';
import { LeaveDialog } from './leave-dialog';

/** The dialog to show, while the owner is about to leave changes unsaved. */
export function useLeaveQuestion(hasChanges: boolean): ReactNode {
  const navigation = useNavigation();
  const [exit, setExit] = useState<{ leave(): void }>();
  usePreventRemove(hasChanges, ({ data }) => setExit({ leave: () => navigation.dispatch(data.action) }));
  useEffect(() => {
    if (hasChanges) return guardExits((leave) => setExit({ leave }));
  }, [hasChanges]);

  const close = () => setExit(undefined);
  function leave() {
    close();
    exit?.leave();
  }
  return exit && <LeaveDialog onStay={close} onLeave={leave} />;
}
