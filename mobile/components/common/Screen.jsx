import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useNavigation, useNavigationState, useRoute } from '@react-navigation/native';
import { useContext, useMemo, useState } from 'react';
import { View } from 'react-native';
import {
  KeyboardAvoidingView,
  KeyboardAwareScrollView,
  KeyboardStickyView,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStyleHook, spacing } from '../../styles';
import { getTabBarClearance } from '../navigation/tabBarLayout';
import { HEADER_OVERLAP, HeaderExtension } from './HeaderGradient';
import { ScreenHeader } from './ScreenHeader';
import { ScreenInsetsContext, useContentPadding } from './screenLayout';
import { useRefreshControl } from './useRefreshControl';

/** Space under a focused field, so that its error stays visible above the keyboard. */
const FOCUSED_FIELD_MARGIN = 64;

function Footer(props) {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  return <View style={[styles.footer, { paddingBottom: bottom + spacing.md }]} {...props} />;
}

function ScrollingBody({ headerContent, footer, onRefresh, scrollRef, children }) {
  const styles = useStyles();
  const safeArea = useSafeAreaInsets();
  const contentPadding = useContentPadding();
  const refreshControl = useRefreshControl(onRefresh);
  const [footerHeight, setFooterHeight] = useState(0);
  return (
    <>
      <KeyboardAwareScrollView
        ref={scrollRef}
        testID="screen-scroll"
        bottomOffset={(footer ? footerHeight - safeArea.bottom : 0) + FOCUSED_FIELD_MARGIN}
        keyboardShouldPersistTaps="handled"
        refreshControl={refreshControl}
        contentContainerStyle={[styles.content, contentPadding]}
      >
        {headerContent && <HeaderExtension>{headerContent}</HeaderExtension>}
        {children}
      </KeyboardAwareScrollView>
      {footer && (
        <KeyboardStickyView offset={{ opened: safeArea.bottom }}>
          <Footer onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}>
            {footer}
          </Footer>
        </KeyboardStickyView>
      )}
    </>
  );
}

function FixedBody({ footer, children }) {
  const styles = useStyles();
  const safeArea = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-safeArea.bottom}
      style={styles.fill}
    >
      <View style={styles.fill}>{children}</View>
      {footer && <Footer>{footer}</Footer>}
    </KeyboardAvoidingView>
  );
}

/**
 * The scaffold of every screen: header, Offline banner, body and a `footer` above the keyboard.
 *
 * `query` supplies pull to refresh and the data's age for the banner. `headerContent` is drawn on
 * the gradient. With `scroll={false}` the children fill the body, as a map or a PagedList must.
 */
export function Screen({
  title,
  subtitle,
  onBack,
  headerRight,
  headerContent,
  footer,
  query,
  onRefresh = query?.refetch,
  scroll = true,
  scrollRef,
  children,
}) {
  const styles = useStyles();
  const navigation = useNavigation();
  const route = useRoute();
  const safeArea = useSafeAreaInsets();
  const isTab = useContext(BottomTabBarHeightContext) !== undefined;
  const isFirstRoute = useNavigationState((state) => state.routes[0].key === route.key);
  const goBack = isTab || isFirstRoute ? undefined : navigation.goBack;

  const systemBottom = footer ? 0 : safeArea.bottom;
  const bottom = isTab ? getTabBarClearance(safeArea) : systemBottom;
  const insets = useMemo(() => ({ top: HEADER_OVERLAP, bottom }), [bottom]);

  return (
    <View style={styles.page}>
      <ScreenHeader
        title={title}
        subtitle={subtitle}
        isTab={isTab}
        onBack={onBack ?? goBack}
        trailing={headerRight}
        updatedAt={query?.dataUpdatedAt}
      >
        {!scroll && headerContent}
      </ScreenHeader>
      <ScreenInsetsContext value={insets}>
        {scroll ? (
          <ScrollingBody {...{ headerContent, footer, onRefresh, scrollRef }}>
            {children}
          </ScrollingBody>
        ) : (
          <FixedBody footer={footer}>{children}</FixedBody>
        )}
      </ScreenInsetsContext>
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  page: { flex: 1, backgroundColor: colors.page },
  fill: { flex: 1 },
  content: { flexGrow: 1, gap: spacing.lg },
  footer: {
    gap: spacing.sm,
    paddingTop: spacing.md,
    paddingHorizontal: spacing.lg,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.card,
  },
}));
