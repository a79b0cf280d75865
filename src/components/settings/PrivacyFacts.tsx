import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../theme';
import { AppText, Card, Icon, ListGroup, Row, Section } from '../ui';
import { PRIVACY_SECTIONS } from './privacySections';

export function PrivacyFacts(): ReactNode {
  return (
    <>
      <Card isHero>
        <Icon name="shield-checkmark" size={36} color="accent" />
        <AppText variant="heading">Your log stays on this phone</AppText>
        <AppText>
          Tessera has no account, server, ads or analytics. Your data leaves only when you tap an AI
          feature or share a file.
        </AppText>
      </Card>
      {PRIVACY_SECTIONS.map((section) => (
        <Section key={section.title} title={section.title}>
          <ListGroup>
            {section.facts.map(({ icon, title, text }) => (
              <Row key={title} accessible gap="md" style={styles.fact}>
                <Icon name={icon} size={22} color="accent" />
                <View style={styles.text}>
                  <AppText variant="bodyStrong">{title}</AppText>
                  <AppText color="textMuted">{text}</AppText>
                </View>
              </Row>
            ))}
          </ListGroup>
        </Section>
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  fact: { alignItems: 'flex-start', padding: SPACING.lg },
  text: { flex: 1, gap: 2 },
});
