import { useEffect } from 'react';
import { useServices } from '../../context/ServicesContext';
import { useReminderScheduling } from '../../hooks/useReminder';
import { useSetting } from '../../hooks/useSettings';
import { useColors } from '../../theme';

/** Applies the settings that Android itself must know: the reminder and the theme. */
export function DeviceSettingsSync(): null {
  const { systemTheme } = useServices();
  const appearance = useSetting('appearance');
  const { scheme } = useColors();
  useEffect(() => {
    systemTheme.applyTheme({ appearance, scheme });
  }, [appearance, scheme, systemTheme]);
  useReminderScheduling();
  return null;
}
