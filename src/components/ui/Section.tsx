import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../theme';
import { AppText } from './AppText';

interface SectionProps {
  title: string;
  /** Shown at the end of the title's line. */
  accessory?: ReactNode;
  children?: ReactNode;
}

/** An uppercase label above a group of content. */
export function Section({ title, accessory, children }: SectionProps): ReactNode {
  return (
    <View style={styles.section}>
      <View style={styles.header}>
        <AppText variant="sectionLabel" color="textMuted" role="heading" style={styles.title}>
          {title}
        </AppText>
        {accessory}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACING.md, marginTop: SPACING.sm },
  header: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACING.sm },
  title: { flexGrow: 1, flexShrink: 1 },
});
