import BottomSheet, {
  BottomSheetScrollView,
  type BottomSheetBackgroundProps,
} from '@gorhom/bottom-sheet';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { MOTION_DURATION_MS, SCREEN_MARGIN, SPACING, useStyles, type Colors } from '../../theme';
import { Touchable } from '../ui';

/** The part of the screen behind that stays visible, and closes the sheet when pressed. */
const MIN_SCRIM_HEIGHT = 104;
/** Keeps the top of the sheet within reach of a thumb. */
const MAX_SHEET_HEIGHT = 680;
const ANIMATION = { duration: MOTION_DURATION_MS };

interface SheetProps {
  onClose: () => void;
  testID?: string;
  children: ReactNode;
}

/**
 * The content of a transparent modal route, so the back gesture closes it and TalkBack stays in it.
 * The library's container, background and handle are each one TalkBack stop, and its backdrop
 * ignores TalkBack's double tap; all four are replaced here.
 */
export function Sheet({ onClose, testID, children }: SheetProps): ReactNode {
  const styles = useStyles(createStyles);
  const insets = useSafeAreaInsets();
  return (
    <View style={styles.frame} testID={testID}>
      <Touchable label="Close" onPress={onClose} testID="sheet.close" style={styles.scrim} />
      <View style={[styles.sheetArea, { marginTop: insets.top + MIN_SCRIM_HEIGHT }]}>
        <BottomSheet
          accessible={false}
          accessibilityRole={null}
          accessibilityLabel={null}
          enablePanDownToClose
          animationConfigs={ANIMATION}
          backgroundComponent={SheetBackground}
          handleComponent={SheetHandle}
          onClose={onClose}
        >
          <BottomSheetScrollView>
            <View style={[styles.content, { paddingBottom: insets.bottom + SPACING.xl }]}>
              {children}
            </View>
          </BottomSheetScrollView>
        </BottomSheet>
      </View>
    </View>
  );
}

function SheetBackground({ style }: BottomSheetBackgroundProps): ReactNode {
  return <View style={[style, useStyles(createStyles).background]} />;
}

function SheetHandle(): ReactNode {
  return <View style={useStyles(createStyles).handle} />;
}

const createStyles = (colors: Colors) =>
  StyleSheet.create({
    frame: { flex: 1, justifyContent: 'flex-end' },
    scrim: { ...StyleSheet.absoluteFill, backgroundColor: colors.scrim },
    sheetArea: { flex: 1, maxHeight: MAX_SHEET_HEIGHT, pointerEvents: 'box-none' },
    background: {
      borderTopLeftRadius: 28,
      borderTopRightRadius: 28,
      backgroundColor: colors.surface,
    },
    handle: {
      alignSelf: 'center',
      width: 36,
      height: 4,
      marginVertical: 10,
      borderRadius: 2,
      backgroundColor: colors.border,
    },
    content: { gap: SPACING.sm, paddingHorizontal: SCREEN_MARGIN },
  });
