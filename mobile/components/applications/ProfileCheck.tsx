import { applyNeeds, type ApplyNeed, type Profile } from '@nahstelle/contract';
import { useState, type ReactNode } from 'react';
import { UploadButtons } from '@/components/documents/UploadButtons';
import { EducationDialog } from '@/components/profile/EntryDialogs';
import { PersonalDialog } from '@/components/profile/ProfileDialogs';
import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { Card, Column, Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { useText } from '@/hooks/useText';

/** Step 1: what applying needs. Whatever is missing is added right here. */
export function ProfileCheck({ profile, missing }: { profile: Profile; missing: ApplyNeed[] }): ReactNode {
  const { t } = useText();
  const [editing, setEditing] = useState<ApplyNeed>();
  const close = (): void => setEditing(undefined);
  return (
    <Column>
      <Text variant="lead">{t(missing.length ? 'apply.incomplete' : 'apply.complete')}</Text>
      {applyNeeds.map((need) => {
        const lacking = missing.includes(need);
        return (
          <Card key={need}>
            <Row gap={12}>
              <Icon
                name={lacking ? 'alert-circle-outline' : 'checkmark-circle'}
                size={24}
                color={lacking ? 'danger' : 'success'}
              />
              <Text variant="cardTitle">{t(lacking ? `apply.missing_${need}` : `apply.has_${need}`)}</Text>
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
          </Card>
        );
      })}
      {editing === 'name' && <PersonalDialog profile={profile} onClose={close} />}
      {editing === 'education' && <EducationDialog profile={profile} onClose={close} />}
    </Column>
  );
}
