import type { Conversation } from '@nahstelle/contract';
import { useState, type ReactNode } from 'react';
import { Button, IconButton } from '@/components/ui/Button';
import { Dialog } from '@/components/ui/Dialog';
import { LinkRow } from '@/components/ui/LinkRow';
import { Text } from '@/components/ui/Text';
import { useEndConversation } from '@/hooks/chat';
import { useText } from '@/hooks/useText';
import { go } from '@/navigation/go';
import { useRole } from '@/stores/session';
import { ReportDialog } from './ReportDialog';

/** What the chat is about and, for a candidate, ending and reporting it. */
export function ChatMenu({ conversation }: { conversation: Conversation }): ReactNode {
  const { t } = useText();
  const candidate = useRole() === 'candidate';
  const end = useEndConversation();
  const [dialog, setDialog] = useState<'menu' | 'end' | 'report'>();
  const { id, applicationId, company, ended } = conversation;
  const close = (): void => setDialog(undefined);
  const leaveFor = (navigate: () => void) => (): void => {
    close();
    navigate();
  };
  return (
    <>
      <IconButton icon="ellipsis-horizontal" label={t('chat.options')} onPress={() => setDialog('menu')} />
      {dialog === 'menu' && (
        <Dialog title={t('chat.options')} onClose={close}>
          {applicationId ? (
            <LinkRow
              icon="file-tray-full-outline"
              title={t('application.title')}
              detail={conversation.postingTitle ?? undefined}
              onPress={leaveFor(() => go.replace('Application', { id: applicationId }))}
            />
          ) : (
            <LinkRow
              icon="mail-outline"
              title={t('talent.inquiries')}
              onPress={leaveFor(() => go.replace('Inquiries'))}
            />
          )}
          {candidate && (
            <LinkRow
              icon="business-outline"
              title={company.name}
              onPress={leaveFor(() => go.to('Company', { id: company.id }))}
            />
          )}
          {candidate && !ended && (
            <LinkRow icon="close-circle-outline" tone="danger" title={t('chat.end')} onPress={() => setDialog('end')} />
          )}
          {candidate && (
            <LinkRow icon="flag-outline" tone="danger" title={t('chat.report')} onPress={() => setDialog('report')} />
          )}
        </Dialog>
      )}
      {dialog === 'end' && (
        <Dialog
          title={t('chat.end')}
          onClose={close}
          footer={
            <Button
              danger
              label={t('chat.end')}
              busy={end.isPending}
              onPress={() => end.mutate({ params: { id } }, { onSettled: close })}
            />
          }
        >
          <Text variant="lead">{t('chat.endExplanation')}</Text>
        </Dialog>
      )}
      {dialog === 'report' && <ReportDialog about={{ conversationId: id }} onClose={close} />}
    </>
  );
}
