import { colors, sizes, spacing } from '@plinth/tokens';
import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { type ReactNode, use } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

interface ScreenProps {
  /** Stays above the scrolling content. */
  topBar?: ReactNode;
  /** Stays below the scrolling content, and above the keyboard. */
  footer?: ReactNode;
  /** Pass false when a child, such as a list or a pager, scrolls and pads its own content. */
  isScrollable?: boolean;
  children: ReactNode;
}

/** Returns the bottom padding with which scrolling content clears the tab bar or the system bar. */
export function useBottomPadding(): number {
  const insets = useSafeAreaInsets();
  const tabBarHeight = use(BottomTabBarHeightContext);
  return (tabBarHeight ?? insets.bottom) + spacing.lg;
}

export function Screen({ topBar, footer, isScrollable = true, children }: ScreenProps) {
  const insets = useSafeAreaInsets();
  const bottomPadding = useBottomPadding();
  const contentPadding = {
    paddingTop: topBar ? spacing.xs : spacing.lg,
    paddingBottom: footer ? spacing.xs : bottomPadding,
  };

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      <View style={[styles.column, { paddingTop: insets.top }]}>
        {topBar}
        {isScrollable ? (
          <ScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[styles.content, contentPadding]}
          >
            {children}
          </ScrollView>
        ) : (
          children
        )}
        {footer && <View style={[styles.footer, { paddingBottom: bottomPadding }]}>{footer}</View>}
      </View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.background },
  column: { flex: 1, width: '100%', maxWidth: sizes.maxContentWidth, alignSelf: 'center' },
  content: { flexGrow: 1, gap: spacing.md, paddingHorizontal: spacing.xl },
  footer: { gap: spacing.sm, paddingHorizontal: spacing.xl, paddingTop: spacing.sm },
});
