import { useState } from 'react';
import { useDeviceSetting } from '../../data/device-settings';
import { deviceLock } from '../../platform/device-lock';
import { Rows, Section } from '../../ui/card';
import { ChoiceRow } from '../../ui/choice-row';
import { ErrorNote } from '../../ui/status';
import { SwitchRow } from '../../ui/toggles';

const schemeNames = { automatic: 'Same as the device', light: 'Light', dark: 'Dark' };

export function DeviceSwitches() {
  const [isHidden, setHidden] = useDeviceSetting('hide-amounts');
  const [isLockOn, setLockOn] = useDeviceSetting('app-lock');
  const [scheme, chooseScheme] = useDeviceSetting('scheme');
  const [problem, setProblem] = useState<string>();

  async function switchLock(isOn: boolean) {
    const answer = await deviceLock?.ask();
    setProblem(
      isOn && answer === 'no-passcode' ? 'Set a passcode in this device’s settings first.' : undefined,
    );
    if (answer === 'passed' || (!isOn && answer === 'no-passcode')) await setLockOn(isOn);
  }

  return (
    <Section title="On this device">
      <Rows>
        <ChoiceRow
          title="Appearance"
          detail={schemeNames[scheme]}
          options={['automatic', 'light', 'dark'] as const}
          nameOf={(option) => schemeNames[option]}
          value={scheme}
          onChange={chooseScheme}
        />
        <SwitchRow
          title="Hide amounts"
          detail="For when others can see your screen"
          value={isHidden}
          onChange={setHidden}
        />
        {deviceLock && (
          <SwitchRow
            title="App lock"
            detail="Ask for your face, fingerprint or passcode"
            value={isLockOn}
            onChange={switchLock}
          />
        )}
      </Rows>
      <ErrorNote message={problem} />
    </Section>
  );
}
