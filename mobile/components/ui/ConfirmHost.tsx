import type { ReactNode } from 'react';
import { useText } from '@/hooks/useText';
import { useConfirmStore } from '@/stores/confirm';
import { Button } from './Button';
import { Dialog } from './Dialog';
import { Row } from './Layout';
import { Text } from './Text';

/** Shows the question that `confirm` asks. */
export function ConfirmHost(): ReactNode {
  const { t } = useText();
  const open = useConfirmStore((store) => store.open);
  if (!open) return null;
  const refuse = (): void => open.answer(false);
  return (
    <Dialog
      title={open.title}
      onClose={refuse}
      footer={
        <Row wrap>
          <Button kind="outline" label={t('common.cancel')} onPress={refuse} />
          <Button grow danger={open.danger} label={open.action} onPress={() => open.answer(true)} />
        </Row>
      }
    >
      <Text variant="lead">{open.message}</Text>
    </Dialog>
  );
}
