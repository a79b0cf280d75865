import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../ui';

const SEPARATOR_WIDTH = 10;

/**
 * Wraps "Energy 3 · Stress 2" between its parts. Every part has a dot before it, and the dot that
 * starts a line is clipped, so no line starts or ends with one.
 */
export function TileCaption({ text }: { text: string }): ReactNode {
  return (
    <View style={styles.clip}>
      <View style={styles.parts}>
        {text.split(' · ').map((part, index) => (
          <View key={index} style={styles.part}>
            <AppText variant="caption" color="textMuted" isCentered style={styles.separator}>
              ·
            </AppText>
            <AppText variant="caption" color="textMuted" numberOfLines={2} style={styles.text}>
              {part}
            </AppText>
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  clip: { overflow: 'hidden' },
  parts: { flexDirection: 'row', flexWrap: 'wrap', marginLeft: -SEPARATOR_WIDTH },
  part: { flexDirection: 'row', maxWidth: '100%' },
  separator: { width: SEPARATOR_WIDTH, flexShrink: 0 },
  text: { flexShrink: 1 },
});
