import type { Notice } from '@nahstelle/contract';
import { Fragment, type ReactNode } from 'react';
import { LookDot } from '@/components/applications/LookDot';
import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { Card, Column, Divider, Row, Section } from '@/components/ui/Layout';
import { EmptyState } from '@/components/ui/States';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { noticeLook } from '@/constants/events';
import { sizes } from '@/constants/theme';
import { useNotices } from '@/hooks/account';
import { useText } from '@/hooks/useText';
import { openNotice } from '@/navigation/go';
import { whenText } from '@/utils/describe';

function NoticeRow({ notice }: { notice: Notice }): ReactNode {
  const texts = useText();
  return (
    <Touchable
      testID="notice"
      onPress={() => openNotice(notice)}
      style={{ flexDirection: 'row', gap: 12, paddingHorizontal: sizes.gutter, paddingVertical: 12 }}
    >
      <LookDot {...noticeLook(notice.kind)} />
      <Column gap={2} grow>
        <Row top spread>
          <Text weight={notice.read ? 'medium' : 'bold'}>{notice.title}</Text>
          {!notice.read && <Badge tone="accent" label={texts.t('application.news')} />}
        </Row>
        <Row top spread>
          <Text variant="meta" tone="quiet" numberOfLines={2}>
            {notice.body}
          </Text>
          <Text variant="meta" tone="quiet" style={{ flexShrink: 0 }}>
            {whenText(notice.createdAt, texts)}
          </Text>
        </Row>
      </Column>
    </Touchable>
  );
}

/** What has happened lately, also while the app was closed. Without news or an `empty` text, nothing. */
export function News({ empty }: { empty?: string }): ReactNode {
  const { t } = useText();
  const notices = useNotices();
  if (!notices.data || !(notices.data.length || empty)) return null;
  return (
    <Section title={t('home.news')}>
      <Card gap={0} style={{ padding: 0 }}>
        {empty && !notices.data.length ? <EmptyState icon="notifications-outline" text={empty} /> : null}
        {notices.data.map((notice, index) => (
          <Fragment key={notice.id}>
            {index > 0 && <Divider />}
            <NoticeRow notice={notice} />
          </Fragment>
        ))}
        {notices.hasMore && (
          <>
            <Divider />
            <Button kind="plain" label={t('application.olderNews')} onPress={notices.loadMore} />
          </>
        )}
      </Card>
    </Section>
  );
}
