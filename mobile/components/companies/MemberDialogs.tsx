import { emailInput, memberChange, successorInput, type Member } from '@nahstelle/contract';
import type { ReactNode } from 'react';
import { emailEntry } from '@/components/auth/keyboards';
import { OneOfField, SwitchField, TextField } from '@/components/form/fields';
import { FormDialog } from '@/components/form/FormDialog';
import { Text } from '@/components/ui/Text';
import { useChangeMember, useHandOver, useInvite, useRemoveMember } from '@/hooks/companies';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { useText } from '@/hooks/useText';
import { go } from '@/navigation/go';
import { showSuccess } from '@/services/toast';

export function InviteDialog({ onClose }: { onClose: () => void }): ReactNode {
  const { t } = useText();
  const form = useSchemaForm(emailInput, { email: '' });
  const invite = useInvite();
  return (
    <FormDialog
      title={t('company.invite')}
      action={t('company.sendInvitation')}
      form={form}
      send={(body) => invite.mutateAsync({ body }).then(() => showSuccess(t('company.invitationSent')))}
      onClose={onClose}
    >
      {(submit) => (
        <>
          <Text>{t('company.inviteExplanation')}</Text>
          <TextField
            form={form}
            name="email"
            label={t('auth.email')}
            {...emailEntry}
            autoComplete="off"
            onSubmitEditing={submit}
          />
        </>
      )}
    </FormDialog>
  );
}

export function EditMemberDialog({
  member,
  byAdmin,
  onClose,
}: {
  member: Member;
  byAdmin: boolean;
  onClose: () => void;
}): ReactNode {
  const { t } = useText();
  const form = useSchemaForm(memberChange, { jobTitle: member.jobTitle, ...(byAdmin && { isAdmin: member.isAdmin }) });
  const change = useChangeMember();
  return (
    <FormDialog
      title={member.displayName}
      action={t('common.save')}
      form={form}
      send={(body) => change.mutateAsync({ params: { id: member.userId }, body })}
      onClose={onClose}
    >
      <TextField form={form} name="jobTitle" label={t('company.jobTitle')} hint={t('company.jobTitleHint')} />
      {byAdmin && <SwitchField form={form} name="isAdmin" label={t('company.admin')} hint={t('company.adminHint')} />}
    </FormDialog>
  );
}

interface SuccessorDialogProps {
  kind: 'handOver' | 'remove' | 'leave';
  member: Member;
  colleagues: Member[];
  onClose: () => void;
}

/** Handing over, removing and leaving all name the colleague who takes the work. */
export function SuccessorDialog({ kind, member, colleagues, onClose }: SuccessorDialogProps): ReactNode {
  const { t } = useText();
  const form = useSchemaForm(successorInput.partial(), { successorId: colleagues[0]?.userId });
  const handOver = useHandOver();
  const remove = useRemoveMember();
  const params = { id: member.userId };
  const send = async ({ successorId }: { successorId?: string }): Promise<void> => {
    if (kind === 'handOver' && successorId) await handOver.mutateAsync({ params, body: { successorId } });
    else await remove.mutateAsync({ params, query: { successorId } });
    showSuccess(t(`company.${kind}Done`, { name: member.displayName }));
    if (kind === 'leave') go.tab('Home');
  };
  return (
    <FormDialog
      title={t(`company.${kind}Title`, { name: member.displayName })}
      action={t(`company.${kind}`)}
      danger={kind !== 'handOver'}
      form={form}
      send={send}
      onClose={onClose}
    >
      <Text variant="lead">
        {colleagues.length ? t('company.successorExplanation', { name: member.displayName }) : t('company.lastToLeave')}
      </Text>
      {colleagues.length > 0 && (
        <OneOfField
          form={form}
          name="successorId"
          label={t('company.successor')}
          options={colleagues.map(({ userId, displayName }) => ({ value: userId, label: displayName }))}
        />
      )}
    </FormDialog>
  );
}
