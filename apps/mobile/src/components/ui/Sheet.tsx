import BottomSheet, {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
  BottomSheetScrollView,
} from '@gorhom/bottom-sheet';
import { colors, radii, spacing } from '@plinth/tokens';
import { type ReactNode, useState } from 'react';
import { Modal, StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useAppStateListener } from '../../lib/hooks/useAppStateListener';
import { IconButton } from './IconButton';
import { SurfaceContext } from './surface';
import { Heading } from './Text';

interface SheetProps {
  title: string;
  onClose: () => void;
  /** Pass false when the content has its own vertical gesture, such as a picker wheel. */
  isContentDraggable?: boolean;
  children: ReactNode;
}

/** By default the sheet and its backdrop are each one element, which hides the sheet's content. */
const NO_ACCESSIBILITY = { accessible: false, accessibilityLabel: null, accessibilityRole: null };

function Backdrop(props: BottomSheetBackdropProps) {
  return (
    <BottomSheetBackdrop
      {...props}
      {...NO_ACCESSIBILITY}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      opacity={0.75}
    />
  );
}

function Handle() {
  return <View style={styles.handle} />;
}

/**
 * A bottom sheet that is open while it is mounted. The enclosing `Modal` confines screen reader
 * focus and receives Android Back. iOS presents one modal at a time, so change the content of an
 * open sheet instead of opening a second one.
 */
export function Sheet({ title, onClose, isContentDraggable = true, children }: SheetProps) {
  const insets = useSafeAreaInsets();
  // The blur in the iOS app switcher does not cover a modal, so the content hides itself.
  const [opacity, setOpacity] = useState(1);
  useAppStateListener((isActive) => setOpacity(isActive ? 1 : 0));
  return (
    <Modal transparent statusBarTranslucent navigationBarTranslucent onRequestClose={onClose}>
      <GestureHandlerRootView onAccessibilityEscape={onClose}>
        <BottomSheet
          {...NO_ACCESSIBILITY}
          enablePanDownToClose
          enableContentPanningGesture={isContentDraggable}
          topInset={insets.top + spacing.lg}
          backdropComponent={Backdrop}
          handleComponent={Handle}
          backgroundComponent={null}
          style={styles.sheet}
          onClose={onClose}
        >
          <BottomSheetScrollView>
            <View
              testID="sheet-content"
              style={[styles.content, { opacity, paddingBottom: insets.bottom + spacing.lg }]}
            >
              <SurfaceContext value="card">
                <View style={styles.header}>
                  <Heading style={styles.title}>{title}</Heading>
                  <IconButton icon="close" label="Close" onPress={onClose} />
                </View>
                {children}
              </SurfaceContext>
            </View>
          </BottomSheetScrollView>
        </BottomSheet>
      </GestureHandlerRootView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  sheet: {
    borderTopLeftRadius: radii.block,
    borderTopRightRadius: radii.block,
    backgroundColor: colors.cardSunken,
  },
  handle: {
    width: spacing.xxxl,
    height: spacing.xs,
    alignSelf: 'center',
    marginVertical: spacing.md,
    borderRadius: radii.round,
    backgroundColor: colors.outline,
  },
  content: { gap: spacing.md, paddingHorizontal: spacing.xl },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  title: { flex: 1 },
});
