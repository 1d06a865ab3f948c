import { createContext, type ReactElement, type ReactNode, use, useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  KeyboardAvoidingView,
  RefreshControl,
  type RefreshControlProps,
  StyleSheet,
  View,
  type ViewStyle,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SPACING } from '@/constants/theme';
import { useDocumentTitle } from '@/hooks/use-document-title';
import { useIsWide } from '@/hooks/use-is-wide';
import { useTheme } from '@/hooks/use-theme';
import { navigateBack } from '@/lib/navigate-back';
import { IconButton } from './icon-button';
import { Column, Row } from './layout';
import { OfflineBanner } from './offline-banner';
import { Text } from './text';

/** The height that the floating tab bar covers. Null outside the tab navigator. */
export const TabBarHeightContext = createContext<number | null>(null);

const MAX_WIDTHS = { narrow: 680, wide: 1180 };

export interface ScreenFrameProps {
  title?: string;
  eyebrow?: string;
  subtitle?: string;
  /** Buttons at the end of the header. */
  actions?: ReactNode;
  /** A row above the titles. */
  topBar?: ReactNode;
  /** Content fixed below the header, such as a segmented control. */
  toolbar?: ReactNode;
  /** Moves the titles into a tinted block that scrolls, with this content (such as badges) beneath them. */
  hero?: ReactNode;
  /** Content fixed at the bottom, above the keyboard: the screen's main action. */
  footer?: ReactNode;
  /** `close` suits a form. Tab screens have no back button. */
  backIcon?: 'back' | 'close';
  onBack?: () => void;
  onRefresh?: () => unknown;
  width?: keyof typeof MAX_WIDTHS;
}

interface ScreenLayout {
  /** Centres content and gives it the screen's side margins. */
  columnStyle: ViewStyle;
  /** The part of the header that scrolls with the content. */
  scrollingHeader: ReactNode;
  bottomPadding: number;
  refreshControl: ReactElement<RefreshControlProps> | undefined;
}

/** A long title steps down a size so that it fits on one line beside the header's buttons. */
function getCompactTitleVariant(title: string): 'title' | 'heading' {
  return title.length > 17 ? 'heading' : 'title';
}

function Titles({ title, eyebrow, subtitle, isLarge }: ScreenFrameProps & { isLarge: boolean }): ReactNode {
  return (
    <>
      {!!eyebrow && (
        <Text variant="eyebrow" numberOfLines={2}>
          {eyebrow}
        </Text>
      )}
      {!!title && (
        <Text
          variant={isLarge ? 'largeTitle' : getCompactTitleVariant(title)}
          role="heading"
          numberOfLines={isLarge ? undefined : 2}
        >
          {title}
        </Text>
      )}
      {!!subtitle && (
        <Text variant={isLarge ? 'body' : 'caption'} color="textSecondary">
          {subtitle}
        </Text>
      )}
    </>
  );
}

/** A hook of its own keeps the style's identity between renders; list rows re-render when it changes. */
function useColumnStyle(width: keyof typeof MAX_WIDTHS): ViewStyle {
  const isWide = useIsWide();
  return {
    width: '100%',
    maxWidth: MAX_WIDTHS[width],
    alignSelf: 'center',
    paddingHorizontal: isWide ? SPACING.xxxl : SPACING.xl,
  };
}

function useRefreshControl(onRefresh: ScreenFrameProps['onRefresh']): ScreenLayout['refreshControl'] {
  const { colors } = useTheme();
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function refreshContent(): Promise<void> {
    setIsRefreshing(true);
    await onRefresh?.();
    setIsRefreshing(false);
  }
  return (
    onRefresh && (
      <RefreshControl
        refreshing={isRefreshing}
        onRefresh={refreshContent}
        tintColor={colors.primary}
        colors={[colors.primary]}
        progressBackgroundColor={colors.surface}
      />
    )
  );
}

/** Safe areas, header, offline banner, keyboard avoidance and footer. `Screen` and `ListScreen` add the scrolling. */
export function ScreenFrame({
  children,
  ...props
}: ScreenFrameProps & { children: (layout: ScreenLayout) => ReactNode }): ReactNode {
  const {
    actions,
    topBar,
    toolbar,
    hero,
    footer,
    backIcon = 'back',
    onBack = () => navigateBack(),
    width = 'narrow',
  } = props;
  const { t } = useTranslation();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const isWide = useIsWide();
  const tabBarHeight = use(TabBarHeightContext);
  const columnStyle = useColumnStyle(width);
  const refreshControl = useRefreshControl(props.onRefresh);
  useDocumentTitle(props.title);

  const isTab = tabBarHeight !== null;
  const hasHero = hero !== undefined;
  const headerColor = hasHero ? colors.primaryContainer : colors.background;
  const bottomInset = tabBarHeight || insets.bottom;

  const header = (
    <Column style={[columnStyle, styles.header, (isWide || isTab) && styles.spaciousHeader]}>
      {topBar}
      <Row gap="md">
        {!isTab && (
          <IconButton
            icon={backIcon === 'close' ? 'close' : 'chevron-back'}
            label={t(`common.${backIcon}`)}
            onPress={onBack}
          />
        )}
        <Column fill gap="none">
          {!hasHero && <Titles {...props} isLarge={isTab || isWide} />}
        </Column>
        {!!actions && <Row>{actions}</Row>}
      </Row>
      {toolbar}
    </Column>
  );
  const heroBlock = hasHero && (
    <View style={[styles.hero, { backgroundColor: headerColor }]}>
      <Column style={columnStyle}>
        <View>
          <Titles {...props} isLarge />
        </View>
        {hero}
      </Column>
    </View>
  );

  return (
    <KeyboardAvoidingView
      behavior="padding"
      // The keyboard covers the home indicator and the tab bar, which need no padding while it is open.
      keyboardVerticalOffset={-bottomInset}
      style={[styles.frame, { backgroundColor: colors.background }]}
    >
      <View style={{ paddingTop: insets.top, backgroundColor: headerColor }}>
        <OfflineBanner />
        {!isTab && header}
      </View>
      {children({
        columnStyle,
        refreshControl,
        scrollingHeader: isTab ? header : heroBlock,
        bottomPadding: SPACING.xxl + (footer ? 0 : bottomInset),
      })}
      {!!footer && (
        <View
          style={[
            styles.footer,
            { backgroundColor: colors.surface, borderColor: colors.border, paddingBottom: bottomInset + SPACING.md },
          ]}
        >
          <Column gap="sm" style={columnStyle}>
            {footer}
          </Column>
        </View>
      )}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1 },
  header: { paddingTop: SPACING.md, paddingBottom: SPACING.sm },
  spaciousHeader: { paddingTop: SPACING.xxl },
  hero: {
    paddingBottom: SPACING.xl,
    marginBottom: SPACING.xs,
    borderBottomLeftRadius: 32,
    borderBottomRightRadius: 32,
  },
  footer: { borderTopWidth: 1, paddingTop: SPACING.md },
});
