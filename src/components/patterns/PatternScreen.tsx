import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { useFormatter } from '../../context/FormatterContext';
import { describeOverlaps, explainPattern } from '../../domain/patterns/explainPattern';
import type { Pattern } from '../../domain/patterns/pattern';
import { usePatterns } from '../../hooks/usePatterns';
import {
  Banner,
  Button,
  Card,
  EmptyState,
  ListGroup,
  ListRow,
  QueryContent,
  Screen,
  Section,
  StackHeader,
} from '../ui';
import { MedicalFooter } from './MedicalFooter';
import { PatternChart } from './PatternChart';
import { PatternDays } from './PatternDays';
import { PatternSummary } from './PatternSummary';

const STEP_ICONS = {
  pairing: 'calendar-outline',
  adjustment: 'funnel-outline',
  grade: 'dice-outline',
  caveat: 'help-circle-outline',
} as const;

function PatternDetail({ pattern }: { pattern: Pattern }): ReactNode {
  const steps = explainPattern(pattern, useFormatter());
  const overlaps = describeOverlaps(pattern);
  return (
    <>
      <Card isHero>
        <PatternSummary pattern={pattern} />
      </Card>
      <PatternChart pattern={pattern} />
      {overlaps && <Banner icon="git-merge-outline" title="Also involved" message={overlaps} />}
      <Section title="How this was found">
        <ListGroup>
          {steps.map(({ kind, title, text }) => (
            <ListRow key={kind} icon={STEP_ICONS[kind]} title={title} subtitle={text} />
          ))}
        </ListGroup>
      </Section>
      <PatternDays pattern={pattern} />
    </>
  );
}

/** The ids come from a link, so they can name a pattern that no longer exists. */
export function PatternScreen(props: { predictor?: string; outcome?: string }): ReactNode {
  const router = useRouter();
  const query = usePatterns();
  const pattern = query.data?.patterns.find(
    ({ predictor, outcome }) => predictor === props.predictor && outcome === props.outcome,
  );
  const footer = pattern && (
    <Button
      label="Compare in Trends"
      icon="analytics"
      onPress={() =>
        router.dismissTo({
          pathname: '/trends',
          params: { metric: pattern.outcome, secondMetric: pattern.predictor },
        })
      }
      testID="pattern.openTrends"
    />
  );
  return (
    <Screen header={<StackHeader title="Pattern" />} footer={footer} testID="pattern.screen">
      <QueryContent query={query} skeletonHeights={[200, 330]}>
        {() =>
          pattern ? (
            <PatternDetail pattern={pattern} />
          ) : (
            <EmptyState
              icon="sparkles"
              title="This pattern no longer shows"
              message="Patterns follow your log, so new, edited or deleted entries can change them."
              action={{ label: 'See your patterns', onPress: () => router.dismissTo('/insights') }}
              testID="pattern.missing"
            />
          )
        }
      </QueryContent>
      <MedicalFooter />
    </Screen>
  );
}
