import type { ReactNode } from 'react';
import { View } from 'react-native';
import { settingsSchema, type Settings } from '../../domain/settings';
import { useSetting, useUpdateSettings } from '../../hooks/useSettings';
import { Icon, ListGroup, ListRow } from '../ui';
import { ThemePreview } from './ThemePreview';

export const APPEARANCE_LABELS: Record<
  Settings['appearance'],
  { title: string; subtitle: string }
> = {
  system: { title: 'Automatic', subtitle: "Follows your phone's theme" },
  dark: { title: 'Dark', subtitle: 'Always dark' },
  light: { title: 'Light', subtitle: 'Always light' },
};

export function AppearanceChoices(): ReactNode {
  const currentAppearance = useSetting('appearance');
  const updateSettings = useUpdateSettings();
  return (
    <View role="radiogroup" aria-label="Appearance">
      <ListGroup>
        {settingsSchema.shape.appearance.unwrap().options.map((appearance) => {
          const isSelected = appearance === currentAppearance;
          return (
            <ListRow
              key={appearance}
              {...APPEARANCE_LABELS[appearance]}
              role="radio"
              aria-checked={isSelected}
              leading={<ThemePreview appearance={appearance} />}
              trailing={
                <Icon
                  name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
                  size={26}
                  color={isSelected ? 'accent' : 'textMuted'}
                />
              }
              onPress={() => void updateSettings({ appearance })}
              testID={`appearance.${appearance}`}
            />
          );
        })}
      </ListGroup>
    </View>
  );
}
