import { limits, type Profile } from '@nahstelle/contract';
import { useState, type ReactNode } from 'react';
import { Button, IconButton } from '@/components/ui/Button';
import { Fact } from '@/components/ui/Fact';
import { Card, Row, Section } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { useChangeProfile } from '@/hooks/profile';
import { useText } from '@/hooks/useText';
import { showFailure } from '@/services/toast';
import { confirm } from '@/stores/confirm';
import { joined, periodText } from '@/utils/describe';
import { EducationDialog, ExperienceDialog } from './EntryDialogs';

const lists = {
  education: {
    Editor: EducationDialog,
    icon: 'library-outline',
    title: 'profile.education',
    empty: 'profile.noEducation',
  },
  experience: { Editor: ExperienceDialog, icon: 'construct-outline', title: 'profile.jobs', empty: 'profile.noJobs' },
} as const;

/** The education or the experience list. */
export function EntrySection({ profile, list }: { profile: Profile; list: keyof typeof lists }): ReactNode {
  const texts = useText();
  const { t } = texts;
  const { Editor, icon, title, empty } = lists[list];
  const [editing, setEditing] = useState<{ index?: number }>();
  const change = useChangeProfile();
  const entries = profile[list];

  const remove = async (index: number, name: string): Promise<void> => {
    if (!(await confirm({ title: t('profile.deleteEntry'), message: name, action: t('common.delete'), danger: true })))
      return;
    change.mutate({ body: { [list]: entries.filter((_, at) => at !== index) } }, { onError: showFailure });
  };

  const add = entries.length < limits.profileEntries && (
    <Button
      kind="plain"
      icon="add"
      label={t('common.add')}
      fullLabel={`${t('common.add')}: ${t(title)}`}
      onPress={() => setEditing({})}
    />
  );
  return (
    <Section title={t(title)} action={add}>
      <Card>
        {entries.map((entry, index) => {
          const name = 'school' in entry ? joined(entry.school, entry.degree) : joined(entry.title, entry.employer);
          return (
            <Fact key={index} icon={icon} label={periodText(entry, texts)} value={name}>
              <Row gap={0} style={{ marginHorizontal: -8 }}>
                <IconButton
                  plain
                  icon="create-outline"
                  label={`${t('common.edit')}: ${name}`}
                  onPress={() => setEditing({ index })}
                />
                <IconButton
                  plain
                  icon="trash-outline"
                  label={`${t('common.delete')}: ${name}`}
                  onPress={() => void remove(index, name)}
                />
              </Row>
            </Fact>
          );
        })}
        {!entries.length && <Text tone="quiet">{t(empty)}</Text>}
      </Card>
      {editing && <Editor profile={profile} index={editing.index} onClose={() => setEditing(undefined)} />}
    </Section>
  );
}
