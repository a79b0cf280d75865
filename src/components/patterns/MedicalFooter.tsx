import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { NOT_MEDICAL_NOTICE } from '../../domain/notices';
import { SPACING } from '../../theme';
import { AppText } from '../ui';

export function MedicalFooter(): ReactNode {
  return (
    <AppText variant="caption" color="textMuted" isCentered style={styles.footer}>
      {NOT_MEDICAL_NOTICE}
    </AppText>
  );
}

const styles = StyleSheet.create({
  footer: { marginTop: 'auto', paddingTop: SPACING.md, paddingHorizontal: SPACING.sm },
});
