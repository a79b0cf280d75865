import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText, Card, Icon, Row } from '../ui';

export function ReportIntroCard(): ReactNode {
  return (
    <Card isHero>
      <Row gap="md">
        <Icon name="document-text" size={34} color="accent" />
        <View style={styles.text}>
          <AppText variant="heading">For your doctor or dietitian</AppText>
          <AppText variant="caption" color="textMuted">
            A PDF with charts and summaries, made on this phone. It holds only what you choose.
          </AppText>
        </View>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({ text: { flex: 1 } });
