import { applyNeeds, type ApplyNeed, type DocumentRecord, type Profile } from '@nahstelle/contract';
import { Fragment, useState, type ReactNode } from 'react';
import { UploadButtons } from '@/components/documents/UploadButtons';
import { EducationDialog } from '@/components/profile/EntryDialogs';
import { PersonalDialog } from '@/components/profile/ProfileDialogs';
import { Button } from '@/components/ui/Button';
import { Card, Column, Divider, Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { useAccount } from '@/hooks/account';
import { useText } from '@/hooks/useText';
import { LookDot } from './LookDot';

interface ProfileCheckProps {
  profile: Profile;
  documents: DocumentRecord[];
  missing: ApplyNeed[];
}

/** Step 1: what applying needs. Whatever is missing is added right here. */
export function ProfileCheck({ profile, documents, missing }: ProfileCheckProps): ReactNode {
  const { t } = useText();
  const name = useAccount().data?.user.displayName ?? '…';
  const [editing, setEditing] = useState<ApplyNeed>();
  const close = (): void => setEditing(undefined);
  const present: Record<ApplyNeed, string | undefined> = {
    name: `${profile.firstName} ${profile.lastName}`,
    resume: documents.find(({ kind }) => kind === 'cv')?.fileName,
    education: profile.education.map(({ school }) => school).join(', '),
  };
  return (
    <Column>
      <Text variant="lead">{t(missing.length ? 'apply.incomplete' : 'apply.complete')}</Text>
      <Card>
        {applyNeeds.map((need, index) => {
          const lacking = missing.includes(need);
          return (
            <Fragment key={need}>
              {index > 0 && <Divider />}
              <Row gap={12}>
                <LookDot icon={lacking ? 'alert' : 'checkmark'} tone={lacking ? 'danger' : 'success'} />
                <Column gap={0} grow>
                  <Text variant="cardTitle">{t(lacking ? `apply.missing_${need}` : `apply.has_${need}`)}</Text>
                  <Text tone="quiet">{lacking ? t(`apply.hint_${need}`, { name }) : present[need]}</Text>
                </Column>
              </Row>
              {lacking &&
                (need === 'resume' ? (
                  <UploadButtons kind="cv" />
                ) : (
                  <Button
                    small
                    kind="outline"
                    icon="add"
                    label={t(`apply.add_${need}`)}
                    onPress={() => setEditing(need)}
                  />
                ))}
            </Fragment>
          );
        })}
      </Card>
      {editing === 'name' && <PersonalDialog profile={profile} onClose={close} />}
      {editing === 'education' && <EducationDialog profile={profile} onClose={close} />}
    </Column>
  );
}
