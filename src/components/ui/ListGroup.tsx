import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACING, useColors } from '../../theme';

interface ListGroupProps {
  fill?: 'surface' | 'surfaceRaised';
  children: ReactNode;
}

/** A card of rows with a divider between each two. */
export function ListGroup({ fill = 'surface', children }: ListGroupProps): ReactNode {
  return (
    <View style={[styles.group, { backgroundColor: useColors()[fill] }]}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <Divider isInset />}
            {row}
          </Fragment>
        ))}
    </View>
  );
}

export function Divider({ isInset }: { isInset?: boolean }): ReactNode {
  const backgroundColor = useColors().border;
  return <View style={[styles.divider, isInset && styles.inset, { backgroundColor }]} />;
}

const styles = StyleSheet.create({
  group: { borderRadius: RADIUS.card, overflow: 'hidden' },
  divider: { height: 1 },
  inset: { marginHorizontal: SPACING.lg },
});
