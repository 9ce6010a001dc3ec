import { getPlan } from '@organizer/core/api/plan';
import { useEffect, useState } from 'react';
import { Linking } from 'react-native';
import { sendCrash } from '../../data/crashes';
import { useDeviceSetting } from '../../data/device-settings';
import { useServerData } from '../../data/server-data';
import { notifications } from '../../platform/notifications';
import { Button } from '../../ui/button';
import { Rows } from '../../ui/card';
import { Banner } from '../../ui/status';
import { SwitchRow } from '../../ui/toggles';

// Shown on a lock screen, and perhaps after a visit on another device, so it names nothing and claims nothing.
const CONTENT = { title: 'Are you still there?', body: 'Open the app to restart your handover’s countdown.' };

/** Keeps this phone's notifications on the dates of the warning and its reminders. */
export function ScheduledWarnings() {
  const [isOn] = useDeviceSetting('notifications');
  const plan = useServerData(getPlan).data;
  useEffect(() => {
    const dates = isOn && plan?.warningAt ? [plan.warningAt, ...plan.reminders.map(({ at }) => at)] : [];
    notifications
      ?.replaceAll(
        dates.map(Date.parse).filter((at) => at > Date.now()),
        CONTENT,
      )
      .catch(sendCrash);
  }, [isOn, plan]);
  return null;
}

export function NotificationSwitch() {
  const [isOn, setOn] = useDeviceSetting('notifications');
  const [isDenied, setDenied] = useState(false);
  if (!notifications) return null;

  async function change(isWanted: boolean) {
    const isAllowed = isWanted && Boolean(await notifications?.allow());
    setDenied(isWanted && !isAllowed);
    await setOn(isAllowed);
  }
  return (
    <>
      <Rows>
        <SwitchRow
          title="Notify me on this device"
          detail="On the days of the warning and its reminders"
          value={isOn}
          onChange={change}
        />
      </Rows>
      {isDenied && (
        <Banner
          icon="bell"
          tone="warn"
          text="This app is not allowed to notify you."
          action={<Button variant="text" label="Open settings" onPress={Linking.openSettings} />}
        />
      )}
    </>
  );
}
