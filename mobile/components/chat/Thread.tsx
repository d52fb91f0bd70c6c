import type { Message } from '@nahstelle/contract';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { isSameDay } from 'date-fns/isSameDay';
import { memo, useEffect, useMemo, useRef, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { DocumentRow } from '@/components/documents/DocumentRow';
import { EmptyState, Loading, StaleNotice } from '@/components/ui/States';
import { Text } from '@/components/ui/Text';
import { sizes } from '@/constants/theme';
import type { Paged } from '@/hooks/api';
import { useText } from '@/hooks/useText';
import { themedStyles } from '@/hooks/useTheme';
import { useUserId } from '@/stores/session';
import { joined } from '@/utils/describe';
import { daysSince } from '@/utils/format';

const Bubble = memo(function Bubble({ message, opensDay }: { message: Message; opensDay: boolean }): ReactNode {
  const styles = useStyles();
  const { t, format } = useText();
  const { text, document, sentAt, readAt } = message;
  const mine = message.senderId === useUserId();
  return (
    <>
      {opensDay && (
        <Text variant="meta" weight="bold" tone="quiet" centred style={styles.day}>
          {t('chat.day', { count: daysSince(sentAt), date: format.date(sentAt) })}
        </Text>
      )}
      <View testID="message" style={[styles.bubble, mine && styles.mine]}>
        {text !== document?.fileName && (
          <Text variant="lead" selectable>
            {text}
          </Text>
        )}
        {document && <DocumentRow document={document} />}
        <Text variant="meta" tone="quiet" style={styles.time}>
          {joined(format.time(sentAt), mine && t(readAt ? 'chat.read' : 'chat.sent'))}
        </Text>
      </View>
    </>
  );
});

const FOLLOW_THE_END = { startRenderingFromBottom: true, autoscrollToBottomThreshold: 0.3 };

export function Thread({ thread }: { thread: Paged<Message> }): ReactNode {
  const styles = useStyles();
  const { t } = useText();
  const oldestFirst = useMemo(() => thread.data && [...thread.data].reverse(), [thread.data]);
  const renderBubble = ({ item, index }: { item: Message; index: number }): ReactElement => (
    <Bubble message={item} opensDay={!isSameDay(item.sentAt, oldestFirst?.[index - 1]?.sentAt ?? 0)} />
  );
  const list = useRef<FlashListRef<Message>>(null);
  const newest = thread.data?.[0];
  const ownNewestId = newest?.senderId === useUserId() ? newest?.id : undefined;
  useEffect(() => {
    if (ownNewestId) list.current?.scrollToEnd();
  }, [ownNewestId]);

  if (!oldestFirst?.length)
    return (
      <View style={styles.padded}>
        {oldestFirst ? <EmptyState icon="chatbubbles-outline" text={t('chat.noMessages')} /> : <Loading of={thread} />}
      </View>
    );
  return (
    <>
      {thread.error && (
        <View style={styles.padded}>
          <StaleNotice of={thread} />
        </View>
      )}
      <FlashList
        ref={list}
        tabIndex={0}
        role="log"
        aria-label={t('chat.messages')}
        data={oldestFirst}
        keyExtractor={({ id }) => id}
        renderItem={renderBubble}
        maintainVisibleContentPosition={FOLLOW_THE_END}
        onStartReached={thread.loadMore}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.padded}
      />
    </>
  );
}

const useStyles = themedStyles((colors) => ({
  padded: { paddingHorizontal: sizes.gutter },
  day: { paddingVertical: 8 },
  bubble: {
    alignSelf: 'flex-start',
    maxWidth: '85%',
    marginBottom: 8,
    paddingHorizontal: 14,
    paddingVertical: 8,
    gap: 2,
    borderRadius: 16,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.card,
  },
  mine: { alignSelf: 'flex-end', backgroundColor: colors.accentTint },
  time: { alignSelf: 'flex-end' },
}));
