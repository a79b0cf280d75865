import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { Keyboard, StyleSheet } from 'react-native';
import { RADIUS, SPACING } from '../../theme';
import { AppText, GradientFill, Icon, Row, Touchable } from '../ui';

const BUTTONS = [
  { source: 'voice', label: 'Voice', icon: 'mic' },
  { source: 'photo', label: 'Photo', icon: 'camera' },
] as const;

/** Opens the voice or photo screen above the meal form, which receives its draft. */
export function CaptureButtons({ formId }: { formId: string }): ReactNode {
  const router = useRouter();
  return (
    <Row isWrapping>
      {BUTTONS.map(({ source, label, icon }) => (
        <Touchable
          key={source}
          label={label}
          onPress={() => {
            Keyboard.dismiss();
            router.navigate({ pathname: `/meal/${source}`, params: { formId } });
          }}
          testID={`meal.${source}`}
          style={styles.button}
        >
          <GradientFill gradient="heroGradient" />
          <Row>
            <Icon name={icon} color="accent" />
            <AppText variant="bodyStrong">{label}</AppText>
          </Row>
        </Touchable>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  button: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: 58,
    paddingHorizontal: SPACING.md,
    borderRadius: RADIUS.card,
  },
});
