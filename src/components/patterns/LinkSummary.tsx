import type { ReactNode } from 'react';
import { useFormatter } from '../../context/FormatterContext';
import type { Formatter } from '../../domain/format/formatter';
import type { MetricId } from '../../domain/metrics/metric';
import { describeShortfall } from '../../domain/patterns/coverage';
import { describePattern } from '../../domain/patterns/describePattern';
import { isPairOf } from '../../domain/patterns/pattern';
import { reviewPair, type PairReview } from '../../domain/patterns/reviewLinks';
import { useOpenPattern } from '../../hooks/useOpenPattern';
import { usePatterns } from '../../hooks/usePatterns';
import type { ForegroundColor, IconName } from '../../theme';
import { IconTile, ListGroup, ListRow, QueryContent } from '../ui';

interface LinkSummaryProps {
  firstId: MetricId;
  secondId: MetricId;
}

const STATUS_ICONS: Record<PairReview['status'], { icon: IconName; color: ForegroundColor }> = {
  linked: { icon: 'link', color: 'accent' },
  unlinked: { icon: 'unlink', color: 'textMuted' },
  pending: { icon: 'hourglass', color: 'textMuted' },
  untested: { icon: 'remove-circle-outline', color: 'textMuted' },
};

function describeReview(
  review: PairReview,
  { firstId, secondId }: LinkSummaryProps,
  formatter: Formatter,
): { title: string; subtitle: string } {
  switch (review.status) {
    case 'linked': {
      const { pattern } = review;
      const { headline } = describePattern(pattern, formatter);
      const title = pattern.evidenceGrade === 'strong' ? 'Linked' : 'Possibly linked';
      return isPairOf(pattern, firstId, secondId)
        ? { title, subtitle: headline }
        : { title: `${title}, as part of another pattern`, subtitle: headline };
    }
    case 'unlinked':
      return {
        title: 'No link found',
        subtitle: `Checked on ${review.dayCount} days with both logged. A small or rare effect can still be missed.`,
      };
    case 'pending':
      return { title: 'Too early to tell', subtitle: `${describeShortfall(review.shortfall)}.` };
    case 'untested':
      return {
        title: 'Not checked for a link',
        subtitle: 'These two are logged or measured together, or are both everyday habits.',
      };
  }
}

/** Says whether two metrics are linked, and opens their pattern if they are. */
export function LinkSummary(props: LinkSummaryProps): ReactNode {
  const formatter = useFormatter();
  const openPattern = useOpenPattern();
  return (
    <QueryContent query={usePatterns()} skeletonHeights={[76]}>
      {(report) => {
        const review = reviewPair(props.firstId, props.secondId, report);
        return (
          <ListGroup>
            <ListRow
              {...describeReview(review, props, formatter)}
              leading={<IconTile {...STATUS_ICONS[review.status]} />}
              onPress={review.status === 'linked' ? () => openPattern(review.pattern) : undefined}
              testID="trends.linkSummary"
            />
          </ListGroup>
        );
      }}
    </QueryContent>
  );
}
