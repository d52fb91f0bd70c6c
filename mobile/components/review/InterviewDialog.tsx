import { interviewModes, limits, type Application, type InterviewInput } from '@nahstelle/contract';
import { addBusinessDays } from 'date-fns/addBusinessDays';
import { isValid } from 'date-fns/isValid';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';
import type { ReactNode } from 'react';
import { useFieldArray, useWatch } from 'react-hook-form';
import { InterviewPlace } from '@/components/applications/InterviewFacts';
import { OneOf, optionsOf } from '@/components/form/Choices';
import { DateField, OneOfField, TextField } from '@/components/form/fields';
import { FormDialog } from '@/components/form/FormDialog';
import { Banner } from '@/components/ui/Banner';
import { Button, IconButton } from '@/components/ui/Button';
import { Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { useText } from '@/hooks/useText';
import { interviewForm, toSlots, type TypedSlot } from '@/utils/interviewForm';
import { CandidatePreview } from './CandidatePreview';

const LENGTHS = [30, 45, 60, 90];

function slotAfter(previous: Partial<TypedSlot> | undefined): TypedSlot {
  const before = parseISO(previous?.day ?? '');
  const day = isValid(before) ? addBusinessDays(before, 1) : addBusinessDays(new Date(), 3);
  return { day: lightFormat(day, 'yyyy-MM-dd'), time: previous?.time?.includes(':') ? previous.time : '10:00' };
}

interface InterviewDialogProps {
  title: string;
  action: string;
  application: Application;
  send: (proposal: { interview: InterviewInput; note?: string }) => Promise<unknown>;
  onClose: () => void;
}

/** Invites to an interview, or proposes new slots for it at the same place. */
export function InterviewDialog({
  application: { siteAddress, interviews },
  ...dialog
}: InterviewDialogProps): ReactNode {
  const { t, words } = useText();
  const before = interviews.at(-1);
  const form = useSchemaForm(interviewForm, {
    slots: [slotAfter(undefined)],
    minutes: 45,
    mode: before?.mode ?? 'onsite',
    location: before ? (before.location ?? '') : siteAddress,
    note: '',
  });
  const rows = useFieldArray({ control: form.control, name: 'slots' });
  const { slots = [], minutes = 0, mode = 'onsite', location = null, note } = useWatch({ control: form.control });

  return (
    <FormDialog {...dialog} form={form}>
      <Text tone="quiet">{t('review.slotsIntro', { count: limits.slots })}</Text>
      {rows.fields.map((row, index) => (
        <Row key={row.id} top>
          <Row top wrap grow>
            <DateField
              grow
              form={form}
              name={`slots.${index}.day`}
              label={t('review.slotDay', { number: index + 1 })}
            />
            <DateField
              grow
              mode="time"
              form={form}
              name={`slots.${index}.time`}
              label={t('review.slotTime', { number: index + 1 })}
            />
          </Row>
          <Row style={{ marginTop: 29, marginRight: -8 }}>
            <IconButton
              plain
              icon="trash-outline"
              label={t('review.removeSlot', { number: index + 1 })}
              onPress={() => rows.remove(index)}
            />
          </Row>
        </Row>
      ))}
      {!rows.fields.length && <Banner text={t('review.noSlots')} />}
      {rows.fields.length < limits.slots && (
        <Button
          small
          kind="outline"
          icon="add"
          label={t('review.addSlot')}
          onPress={() => rows.append(slotAfter(slots.at(-1)), { shouldFocus: false })}
        />
      )}
      {rows.fields.length > 0 && (
        <OneOfField
          form={form}
          name="minutes"
          label={t('review.length')}
          options={LENGTHS.map((value) => ({ value, label: t('review.minutes', { count: value }) }))}
        />
      )}
      <OneOf
        label={t('interview.mode')}
        options={optionsOf(interviewModes, words.mode)}
        value={mode}
        onChange={(next) => {
          form.setValue('mode', next);
          if (!location || location === siteAddress) form.setValue('location', next === 'onsite' ? siteAddress : '');
        }}
      />
      <TextField form={form} name="location" label={t(`review.location_${mode}`)} autoCapitalize="none" />
      <TextField form={form} name="note" label={t('application.optionalNote')} lines={2} />
      <CandidatePreview
        event={{
          kind: slots.length ? 'slots_proposed' : 'status',
          status: 'interview',
          slots: toSlots(slots, minutes),
          note,
        }}
      >
        <InterviewPlace mode={mode} location={location} />
      </CandidatePreview>
    </FormDialog>
  );
}
