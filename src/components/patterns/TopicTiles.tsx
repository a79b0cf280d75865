import { useRouter } from 'expo-router';
import pluralize from 'pluralize';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Pattern } from '../../domain/patterns/pattern';
import { listTopicPatterns, TOPIC_IDS, TOPICS } from '../../domain/patterns/reviewLinks';
import { DIMENSION_ICONS, RADIUS, useColors } from '../../theme';
import { AppText, IconTile, Section, Touchable } from '../ui';
import { TwoColumnGrid } from './TwoColumnGrid';

export function TopicTiles({ patterns }: { patterns: readonly Pattern[] }): ReactNode {
  const router = useRouter();
  const backgroundColor = useColors().surface;
  return (
    <Section title="What affects my…">
      <TwoColumnGrid>
        {TOPIC_IDS.map((topic) => {
          const { label, dimension } = TOPICS[topic];
          const linkCount = listTopicPatterns(topic, patterns).length;
          const status = linkCount > 0 ? pluralize('link', linkCount, true) : 'No link yet';
          return (
            <Touchable
              key={topic}
              label={`What affects my ${topic}: ${status}`}
              onPress={() => router.push({ pathname: '/pattern/affects', params: { topic } })}
              testID={`insights.topic.${topic}`}
              style={[styles.tile, { backgroundColor }]}
            >
              <IconTile
                icon={topic === 'energy' ? 'flash' : DIMENSION_ICONS[dimension]}
                color={dimension}
              />
              <View style={styles.text}>
                <AppText variant="bodyStrong">{label}</AppText>
                <AppText variant="caption" color={linkCount > 0 ? dimension : 'textMuted'}>
                  {status}
                </AppText>
              </View>
            </Touchable>
          );
        })}
      </TwoColumnGrid>
    </Section>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    padding: 12,
    borderRadius: RADIUS.card,
  },
  text: { flex: 1 },
});
