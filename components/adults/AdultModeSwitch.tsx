import { changeSettings, useSettingsStore } from '@/stores/settingsStore';
import { SwitchRow } from './SwitchRow';

export function AdultModeSwitch() {
  const adultMode = useSettingsStore((settings) => settings.adultMode);
  return (
    <SwitchRow
      icon="people-outline"
      title="Adult-Guided mode"
      detail={
        adultMode
          ? 'Learners pick their profile when the app opens.'
          : 'Everyone plays as Guest until this is on.'
      }
      on={adultMode}
      onChange={(on) => changeSettings({ adultMode: on })}
    />
  );
}
