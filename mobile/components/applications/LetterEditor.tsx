import { errorText, faultText, limits } from '@nahstelle/contract';
import type { ReactNode } from 'react';
import { TextEntry } from '@/components/form/TextEntry';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Column } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { useDraftLetter } from '@/hooks/applications';
import { useText } from '@/hooks/useText';
import { hasCode, messageOf } from '@/services/errors';
import { confirm } from '@/stores/confirm';
import { useDraft, useDrafts } from '@/stores/drafts';

/** Step 2. The letter is kept on the device with each keystroke. */
export function LetterEditor({ postingId }: { postingId: string }): ReactNode {
  const { t, locale, format } = useText();
  const [letter, setLetter] = useDraft(postingId);
  const draft = useDraftLetter();

  const mayReplace = (): Promise<boolean> =>
    confirm({ title: t('apply.replaceTitle'), message: t('apply.replaceExplanation'), action: t('apply.replace') });
  const generate = async (): Promise<void> => {
    if (letter.trim() && !(await mayReplace())) return;
    draft.mutate(
      { body: { postingId } },
      {
        onSuccess: async ({ text }) => {
          const typedMeanwhile = (useDrafts.getState().texts[postingId] ?? '') !== letter;
          if (!typedMeanwhile || (await mayReplace())) setLetter(text);
        },
      }
    );
  };

  return (
    <Column>
      <Text variant="lead">{t('apply.letterIntro')}</Text>
      <Button
        kind="outline"
        icon="sparkles-outline"
        label={t('apply.generate')}
        busy={draft.isPending}
        onPress={() => void generate()}
      />
      {draft.error && <Banner tone="warning" text={errorText('drafting_unavailable', locale)} />}
      {hasCode(draft.error, 'draft_limit') && <Text tone="quiet">{messageOf(draft.error)}</Text>}
      <TextEntry
        label={t('apply.step_letter')}
        lines={14}
        value={letter}
        onChangeText={setLetter}
        hint={t('apply.letterLength', { length: format.number(letter.length), max: format.number(limits.coverLetter) })}
        error={
          letter.trim().length > limits.coverLetter
            ? `${faultText('too_long', locale, { n: format.number(limits.coverLetter) })} (${format.number(letter.length)})`
            : undefined
        }
      />
    </Column>
  );
}
