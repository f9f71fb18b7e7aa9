import { TabBarLayoutContext } from '@react-navigation/bottom-tabs';
import { use, type ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, sizes, space } from '../../constants/theme';
import { Backdrop } from './Backdrop';
import { FormScroll } from './FormScroll';
import { Header, type HeaderProps } from './Header';
import { OfflineBanner } from './OfflineBanner';

interface Props extends HeaderProps {
  /**
   * - `scroll`: the children scroll, inside gutters and with gaps between them.
   * - `fill`: they get the whole space under the header, as a list needs.
   * - `bleed`: they also run under the status bar and the home bar, as a photo does.
   */
  layout?: 'scroll' | 'fill' | 'bleed';
  /** Pinned at the bottom, above the keyboard. */
  footer?: ReactNode;
  /** Spreads out on a large screen instead of staying a phone-wide column. */
  wide?: boolean;
  children?: ReactNode;
}

export function Screen({ layout = 'scroll', footer, wide, children, ...header }: Props): ReactNode {
  const insets = useSafeAreaInsets();
  const aboveTabBar = use(TabBarLayoutContext) !== undefined;
  const bleeds = layout === 'bleed';
  const frame = {
    maxWidth: wide ? sizes.wideColumn : sizes.column,
    paddingTop: bleeds ? 0 : insets.top,
    paddingBottom: bleeds || aboveTabBar ? 0 : insets.bottom,
  };

  return (
    <KeyboardAvoidingView
      behavior="padding"
      // The keyboard covers the home bar, so its inset is not needed as well.
      keyboardVerticalOffset={-frame.paddingBottom}
      style={styles.page}
    >
      <Backdrop />
      <View role="main" style={[styles.column, frame]}>
        <View style={bleeds && [styles.floating, { top: insets.top + space.md }]}>
          <OfflineBanner />
        </View>
        {Boolean(header.title ?? header.back) && <Header {...header} />}
        {layout === 'scroll' ? (
          <FormScroll contentContainerStyle={styles.content}>{children}</FormScroll>
        ) : (
          <View style={styles.fill}>{children}</View>
        )}
        {Boolean(footer) && <View style={styles.footer}>{footer}</View>}
      </View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: colors.page },
  column: { flex: 1, width: '100%', alignSelf: 'center' },
  floating: { position: 'absolute', left: 0, right: 0, zIndex: 1, pointerEvents: 'none' },
  fill: { flex: 1 },
  content: { flexGrow: 1, gap: space.lg, padding: sizes.gutter },
  footer: { gap: space.sm, paddingHorizontal: sizes.gutter, paddingVertical: space.md },
});
