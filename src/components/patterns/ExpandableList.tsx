import { useState, type ReactNode } from 'react';
import { Button } from '../ui';

/** Bounds the rows that one press renders, since these lists are not virtualized. */
const MAX_STEP_COUNT = 30;

interface ExpandableListProps<Item> {
  items: readonly Item[];
  initialCount: number;
  /** Renders the items that are visible. */
  children: (items: readonly Item[]) => ReactNode;
  testID: string;
}

/** Shows the first items, and a button for more. */
export function ExpandableList<Item>(props: ExpandableListProps<Item>): ReactNode {
  const { items, initialCount, children, testID } = props;
  const [visibleCount, setVisibleCount] = useState(initialCount);
  const stepCount = Math.min(MAX_STEP_COUNT, items.length - visibleCount);
  return (
    <>
      {children(items.slice(0, visibleCount))}
      {stepCount > 0 && (
        <Button
          variant="text"
          label={`Show ${stepCount} more`}
          onPress={() => setVisibleCount(visibleCount + stepCount)}
          testID={testID}
        />
      )}
    </>
  );
}
