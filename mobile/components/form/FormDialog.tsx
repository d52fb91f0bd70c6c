import { useState, type ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Dialog } from '@/components/ui/Dialog';
import { Row } from '@/components/ui/Layout';
import { useHoldScreen } from '@/hooks/useLeaveGuard';
import type { Form } from '@/hooks/useSchemaForm';
import { useText } from '@/hooks/useText';
import { FormError } from './fields';

interface FormDialogProps<Values extends FieldValues, Parsed> {
  title: string;
  action: string;
  danger?: boolean;
  form: Form<Values, Parsed>;
  /** The dialog closes when this succeeds, and shows the reason when it fails. */
  send: (parsed: Parsed) => unknown;
  onClose: () => void;
  /** As a function, it gets the action, for a field whose Enter key sends. */
  children: ReactNode | ((submit: () => void) => ReactNode);
}

export function FormDialog<V extends FieldValues, P>({
  title,
  action,
  danger,
  form,
  send,
  onClose,
  children,
}: FormDialogProps<V, P>): ReactNode {
  const { t } = useText();
  const [leaving, setLeaving] = useState(false);
  const { isDirty, isSubmitting } = form.formState;
  const submit = form.submit(async (parsed) => {
    await send(parsed);
    onClose();
  });
  useHoldScreen(isDirty && !isSubmitting, () => setLeaving(true));
  const leave = (): void => (isDirty ? setLeaving(true) : onClose());
  const footer = leaving ? (
    <>
      <Banner tone="warning" text={t('common.unsavedMessage')} />
      <Row wrap>
        <Button kind="outline" danger label={t('common.discard')} onPress={onClose} />
        <Button grow label={t('common.keepEditing')} onPress={() => setLeaving(false)} />
      </Row>
    </>
  ) : (
    <>
      <FormError form={form} />
      <Row wrap>
        <Button kind="outline" label={t('common.cancel')} onPress={leave} />
        <Button grow danger={danger} label={action} busy={isSubmitting} onPress={submit} />
      </Row>
    </>
  );
  return (
    <Dialog title={title} onClose={leave} footer={footer}>
      {typeof children === 'function' ? children(submit) : children}
    </Dialog>
  );
}
