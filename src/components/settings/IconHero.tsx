import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { IconName } from '../../theme';
import { AppText, Card, Icon, Row } from '../ui';

interface IconHeroProps {
  icon: IconName;
  title: string;
  caption: string;
  testID?: string;
}

/** The first card of a settings screen. */
export function IconHero({ icon, title, caption, testID }: IconHeroProps): ReactNode {
  return (
    <Card isHero testID={testID}>
      <Row gap="md">
        <Icon name={icon} color="accent" size={36} />
        <View style={styles.text}>
          <AppText variant="heading">{title}</AppText>
          <AppText variant="caption" color="textMuted">
            {caption}
          </AppText>
        </View>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({ text: { flex: 1 } });
