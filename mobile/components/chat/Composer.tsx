import { faultText, limits } from '@nahstelle/contract';
import { useState, type ReactNode } from 'react';
import { Platform, TextInput, type TextInputKeyPressEvent } from 'react-native';
import { DocumentChoice } from '@/components/documents/DocumentChoice';
import { useInputStyles } from '@/components/form/Field';
import { Banner } from '@/components/ui/Banner';
import { IconButton } from '@/components/ui/Button';
import { Chip } from '@/components/ui/Chip';
import { Dialog } from '@/components/ui/Dialog';
import { Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { useSendMessage, useTyping } from '@/hooks/chat';
import { useDocuments } from '@/hooks/profile';
import { useText } from '@/hooks/useText';
import { useIsWide, useTheme } from '@/hooks/useTheme';
import { messageOf } from '@/services/errors';
import { useDraft, useDrafts } from '@/stores/drafts';

/** A phone's field grows by itself; a browser's has to be told. */
const linesFor = (text: string): number => Math.min(5, text.split('\n').length + Math.floor(text.length / 30));

/** The text stays in the field until the server has acknowledged it. */
export function Composer({ conversationId, partnerName }: { conversationId: string; partnerName: string }): ReactNode {
  const { t, locale, format } = useText();
  const { colors } = useTheme();
  const styles = useInputStyles();
  const [text, setText] = useDraft(conversationId);
  const [documentId, setDocumentId] = useState<string>();
  const [attaching, setAttaching] = useState(false);
  const attached = useDocuments().data?.find(({ id }) => id === documentId);
  const { partnerTyping, reportTyping } = useTyping(conversationId);
  const sending = useSendMessage();
  const tooLong = text.trim().length > limits.message;

  const send = (): void => {
    const content = text.trim() || attached?.fileName;
    if (!content || tooLong || sending.isPending) return;
    const onSuccess = (): void => {
      // Whatever was typed while it was on its way stays.
      setText((useDrafts.getState().texts[conversationId] ?? '').replace(text, ''));
      setDocumentId(undefined);
    };
    sending.mutateAsync({ conversationId, text: content, documentId }).then(onSuccess, () => undefined);
  };

  // At a desk, Enter sends and Shift+Enter breaks the line. A phone's keyboard has no such pair.
  const atDesk = useIsWide() && Platform.OS === 'web';
  const sendOnEnter = (event: TextInputKeyPressEvent): void => {
    const { key, shiftKey, isComposing } = event.nativeEvent as KeyboardEvent;
    if (key !== 'Enter' || shiftKey || isComposing) return;
    event.preventDefault();
    send();
  };

  return (
    <>
      {partnerTyping && (
        <Text variant="meta" tone="quiet">
          {t('chat.typing', { name: partnerName })}
        </Text>
      )}
      {tooLong && <Banner tone="danger" text={faultText('too_long', locale, { n: format.number(limits.message) })} />}
      {sending.error && <Banner tone="danger" text={messageOf(sending.error)} />}
      {attached && (
        <Row>
          <Chip icon="close" label={attached.fileName} onPress={() => setDocumentId(undefined)} />
        </Row>
      )}
      <Row>
        <IconButton icon="attach" label={t('chat.attach')} onPress={() => setAttaching(true)} />
        <TextInput
          multiline
          aria-label={t('review.message')}
          placeholder={t('review.message')}
          placeholderTextColor={colors.quiet}
          numberOfLines={Platform.OS === 'web' ? linesFor(text) : undefined}
          value={text}
          onKeyPress={atDesk ? sendOnEnter : undefined}
          onChangeText={(next) => {
            setText(next);
            reportTyping();
          }}
          style={[styles.input, { flex: 1, paddingVertical: 12, maxHeight: 140 }]}
        />
        <IconButton icon="send" active={Boolean(text.trim() || attached)} label={t('chat.send')} onPress={send} />
      </Row>
      {attaching && (
        <Dialog title={t('chat.attach')} onClose={() => setAttaching(false)}>
          <DocumentChoice
            single
            chosenIds={documentId ? [documentId] : []}
            onChange={([id]) => {
              setDocumentId(id);
              setAttaching(false);
            }}
          />
        </Dialog>
      )}
    </>
  );
}
