import { useRouter } from 'expo-router';
import { useMemo, type ReactNode } from 'react';
import { reviewTopic, TOPIC_IDS, TOPICS, type TopicId } from '../../domain/patterns/reviewLinks';
import { usePatterns } from '../../hooks/usePatterns';
import { DIMENSION_ICONS } from '../../theme';
import type { PatternReport } from '../../usecases/loadPatterns';
import {
  AppText,
  Card,
  EmptyState,
  QueryContent,
  Screen,
  Section,
  SegmentedControl,
  StackHeader,
} from '../ui';
import { MedicalFooter } from './MedicalFooter';
import { PatternCard } from './PatternCard';
import { PendingSection, UnlinkedSection } from './TopicReviewSections';

const TOPIC_OPTIONS = TOPIC_IDS.map((value) => ({ value, label: TOPICS[value].label }));

function TopicContent({ topic, report }: { topic: TopicId; report: PatternReport }): ReactNode {
  const router = useRouter();
  const { isLogged, patterns, unlinkedIds, pendingGroups } = useMemo(
    () => reviewTopic(topic, report),
    [topic, report],
  );
  const { dimension } = TOPICS[topic];
  if (!isLogged) {
    return (
      <EmptyState
        icon={DIMENSION_ICONS[dimension]}
        color={dimension}
        title="Nothing to compare yet"
        message={`Log your ${topic} on good days and bad ones. Each day counts once it is over.`}
        action={{
          label: `Log your ${topic}`,
          onPress: () => router.push({ pathname: '/entry/new', params: { type: dimension } }),
        }}
        testID="affects.empty"
      />
    );
  }
  return (
    <>
      {patterns.length > 0 ? (
        <Section title={patterns.length > 1 ? 'Linked, clearest first' : 'Linked'}>
          {patterns.map((pattern) => (
            <PatternCard
              key={`${pattern.predictor} ${pattern.outcome}`}
              pattern={pattern}
              showsOverlaps
            />
          ))}
        </Section>
      ) : (
        <Card isHero>
          <AppText variant="heading">{`No link to your ${topic} found yet`}</AppText>
          <AppText color="textMuted">
            Tessera checks again as you log. Most links take one to three months to show, and only
            in what you log.
          </AppText>
        </Card>
      )}
      <UnlinkedSection ids={unlinkedIds} />
      <PendingSection groups={pendingGroups} />
    </>
  );
}

interface TopicScreenProps {
  topic: TopicId;
  onSelectTopic: (topic: TopicId) => void;
}

export function TopicScreen({ topic, onSelectTopic }: TopicScreenProps): ReactNode {
  const query = usePatterns();
  return (
    <Screen header={<StackHeader title="What affects my…" />} testID="affects.screen">
      <SegmentedControl
        label="What affects my"
        options={TOPIC_OPTIONS}
        value={topic}
        onChange={onSelectTopic}
        testID="affects.topic"
      />
      <QueryContent query={query} skeletonHeights={[220, 260]}>
        {(report) => <TopicContent key={topic} topic={topic} report={report} />}
      </QueryContent>
      <MedicalFooter />
    </Screen>
  );
}
