import { useEffect, useRef, type ReactNode } from 'react';
import { KeyboardAvoidingView, RefreshControl, View, type ScrollView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { FormScroll } from '@/components/form/FormScroll';
import { sizes } from '@/constants/theme';
import { useFrame } from '@/hooks/useFrame';
import { usePullToRefresh } from '@/hooks/usePullToRefresh';
import { useText } from '@/hooks/useText';
import { themedStyles } from '@/hooks/useTheme';
import { go } from '@/navigation/go';
import { IconButton } from './Button';
import { Row } from './Layout';
import { Text } from './Text';
import { Wordmark } from './Wordmark';

interface ScreenProps {
  /** Large and left on a tab; centred beside the back button elsewhere. Without it, the content holds the heading. */
  title?: string;
  actions?: ReactNode;
  /** Pinned below the content. */
  footer?: ReactNode;
  width?: 'column' | 'page' | 'card';
  /** The content is a list that scrolls and pads itself. */
  holdsList?: boolean;
  /** The content returns to its top when this changes. */
  scrollsUpOn?: string;
  onRefresh?: () => Promise<unknown>;
  children: ReactNode;
}

const widths = { column: sizes.column, page: sizes.page, card: sizes.authCard };

export function Screen({
  title,
  actions,
  footer,
  width = 'column',
  holdsList,
  scrollsUpOn,
  onRefresh,
  children,
}: ScreenProps): ReactNode {
  const styles = useStyles();
  const { t } = useText();
  const { wide, isTab, top, bottom } = useFrame(title);
  const insets = useSafeAreaInsets();
  const pull = usePullToRefresh(onRefresh);
  const scroller = useRef<ScrollView>(null);
  useEffect(() => scroller.current?.scrollTo({ y: 0, animated: false }), [scrollsUpOn]);
  const centred = [styles.centred, { maxWidth: widths[width] }];
  const asCard = wide && width === 'card';

  const pageTitle = isTab && title && (
    <Row spread wrap style={holdsList && styles.listTitle}>
      <Text variant="title" heading={1}>
        {title}
      </Text>
      {actions && <Row>{actions}</Row>}
    </Row>
  );

  return (
    <KeyboardAvoidingView
      role="main"
      behavior="padding"
      keyboardVerticalOffset={wide ? sizes.topBar + insets.top : 0}
      style={styles.page}
    >
      {!(isTab && wide) && (
        <View style={[!wide && styles.header, { paddingTop: top }]}>
          <Row style={[centred, styles.headerRow, wide && { paddingTop: 16, paddingBottom: 8 }]}>
            <View style={styles.side}>
              {!isTab && <IconButton icon="arrow-back" label={t('common.back')} onPress={go.back} />}
            </View>
            {!isTab && title ? (
              <Text variant="cardTitle" heading={1} centred numberOfLines={2}>
                {title}
              </Text>
            ) : (
              !wide && <Wordmark />
            )}
            <Row style={[styles.side, styles.end]}>
              {isTab ? (
                <IconButton
                  plain
                  icon="settings-outline"
                  label={t('settings.title')}
                  onPress={() => go.to('Settings')}
                />
              ) : (
                actions
              )}
            </Row>
          </Row>
        </View>
      )}
      {holdsList ? (
        <View style={[centred, styles.list, !footer && { paddingBottom: bottom }]}>
          {pageTitle}
          {children}
        </View>
      ) : (
        <FormScroll
          ref={scroller}
          tabIndex={0}
          keyboardShouldPersistTaps="handled"
          refreshControl={onRefresh && <RefreshControl {...pull} />}
          contentContainerStyle={asCard && styles.cardHolder}
        >
          <View style={[centred, styles.content, { paddingBottom: 24 + (footer ? 0 : bottom) }, asCard && styles.card]}>
            {pageTitle}
            {children}
          </View>
        </FormScroll>
      )}
      {footer ? (
        <View style={[styles.footer, { paddingBottom: 12 + bottom }]}>
          <View style={[styles.centred, styles.footerContent]}>{footer}</View>
        </View>
      ) : null}
    </KeyboardAvoidingView>
  );
}

const useStyles = themedStyles((colors) => ({
  page: { flex: 1, backgroundColor: colors.page },
  centred: { width: '100%', alignSelf: 'center' },
  header: { backgroundColor: colors.card, borderBottomWidth: 1, borderColor: colors.hairline },
  headerRow: { minHeight: 56, paddingHorizontal: 12 },
  side: { flexGrow: 1, flexBasis: 0, minWidth: sizes.touch },
  end: { justifyContent: 'flex-end' },
  content: { padding: sizes.gutter, paddingTop: 20, gap: 24 },
  list: { flex: 1, paddingTop: 16, gap: 12 },
  listTitle: { paddingHorizontal: sizes.gutter, paddingTop: 4 },
  cardHolder: { flexGrow: 1, justifyContent: 'center', paddingVertical: 24 },
  card: {
    backgroundColor: colors.card,
    borderRadius: 24,
    borderWidth: 1,
    borderColor: colors.hairline,
    padding: 32,
    paddingTop: 32,
    paddingBottom: 32,
  },
  footer: { backgroundColor: colors.card, borderTopWidth: 1, borderColor: colors.hairline, paddingTop: 12 },
  footerContent: { maxWidth: sizes.column, paddingHorizontal: sizes.gutter, gap: 8 },
}));
