import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { readAppInfo } from '../../services/appInfo';
import { SPACING } from '../../theme';
import { Logo } from '../root/Logo';
import { AppText, Card } from '../ui';

export function AboutCard(): ReactNode {
  return (
    <Card isHero style={styles.card}>
      <Logo size={72} />
      <AppText variant="title">Tessera</AppText>
      <AppText isCentered>
        A tessera is one tile of a mosaic. Small entries make the whole picture.
      </AppText>
      <AppText variant="caption" color="textMuted" isCentered>
        Version {readAppInfo().version} · Free during the open beta
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({ card: { alignItems: 'center', padding: SPACING.xl } });
