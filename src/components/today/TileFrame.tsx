import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { DIMENSION_LABELS, type Dimension } from '../../domain/dimensions';
import { DIMENSION_ICONS, RADIUS, SPACING, useStyles, type Colors } from '../../theme';
import { AppText, Icon, IconButton, Touchable } from '../ui';
import { ADD_LABELS } from './addLabels';

const ADD_BUTTON_SIZE = 30;

interface TileFrameProps {
  dimension: Dimension;
  /** What TalkBack reads after the dimension's name. */
  spokenContent: string;
  /** Uses a smaller title, so that the longest one fits half of a narrow screen. */
  isCompact: boolean;
  onOpen: () => void;
  onAdd: () => void;
  children: ReactNode;
}

/** A pressable card with a title. Its plus is a sibling, so that TalkBack reaches both. */
export function TileFrame(props: TileFrameProps): ReactNode {
  const { dimension, spokenContent, isCompact, onOpen, onAdd, children } = props;
  const styles = useStyles(createStyles);
  const { plural } = DIMENSION_LABELS[dimension];
  return (
    <View style={styles.frame}>
      <Touchable
        label={`${plural}, ${spokenContent}`}
        onPress={onOpen}
        testID={`today.tile.${dimension}`}
        style={[styles.tile, isCompact && styles.compactTile]}
      >
        <View style={[styles.title, isCompact && styles.compactTitle]}>
          <Icon name={DIMENSION_ICONS[dimension]} size={16} color={dimension} />
          <AppText
            variant={isCompact ? 'captionStrong' : 'bodyStrong'}
            numberOfLines={1}
            adjustsFontSizeToFit
            style={styles.titleText}
          >
            {plural}
          </AppText>
        </View>
        {children}
      </Touchable>
      <View style={[styles.addButton, isCompact && styles.compactAddButton]}>
        <IconButton
          icon="add"
          label={ADD_LABELS[dimension]}
          fill="surfaceRaised"
          size={ADD_BUTTON_SIZE}
          onPress={onAdd}
          testID={`today.add.${dimension}`}
        />
      </View>
    </View>
  );
}

const createStyles = (colors: Colors) =>
  StyleSheet.create({
    frame: { flexGrow: 1 },
    tile: {
      flexGrow: 1,
      paddingHorizontal: 14,
      paddingVertical: SPACING.md,
      borderRadius: RADIUS.card,
      backgroundColor: colors.surface,
    },
    compactTile: { paddingHorizontal: 10 },
    title: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: SPACING.sm,
      minHeight: ADD_BUTTON_SIZE,
      marginRight: ADD_BUTTON_SIZE,
      marginBottom: SPACING.sm,
    },
    titleText: { flexShrink: 1 },
    compactTitle: { gap: SPACING.xs, marginRight: ADD_BUTTON_SIZE - 2 },
    addButton: { position: 'absolute', top: 3, right: 3 },
    compactAddButton: { right: 0 },
  });
