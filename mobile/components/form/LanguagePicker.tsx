import { languageCodes, languageLevels, type LanguageLevel } from '@nahstelle/contract';
import { useState, type ReactNode } from 'react';
import { Chip } from '@/components/ui/Chip';
import { Column, Row } from '@/components/ui/Layout';
import { useText } from '@/hooks/useText';
import type { LanguageWish } from '@/utils/filters';
import { OneOf, optionsOf, SomeOf } from './Choices';
import type { FieldProps } from './Field';

const COMMON_LANGUAGES = 6;

interface LanguagePickerProps extends FieldProps {
  value: LanguageWish[];
  onChange: (value: LanguageWish[]) => void;
  /** The level of a language just chosen. Without it, "any level" is a choice. */
  firstLevel?: LanguageLevel;
}

export function LanguagePicker({ value, onChange, firstLevel, hint, ...field }: LanguagePickerProps): ReactNode {
  const { t, words } = useText();
  const [showAll, setShowAll] = useState(false);
  const chosen = value.map(({ code }) => code);
  const offered = languageCodes.filter((code, index) => showAll || index < COMMON_LANGUAGES || chosen.includes(code));
  const levels = [
    ...(firstLevel ? [] : [{ value: undefined, label: t('common.any') }]),
    ...languageLevels.map((level) => ({ value: level, label: level === 'native' ? t('profile.native') : level })),
  ];
  return (
    <Column gap={8}>
      <Column gap={0}>
        <SomeOf
          {...field}
          options={optionsOf(offered, words.language)}
          value={chosen}
          onChange={(codes) =>
            onChange(codes.map((code) => value.find((skill) => skill.code === code) ?? { code, level: firstLevel }))
          }
        />
        {!showAll && (
          <Row>
            <Chip icon="add" label={t('profile.moreLanguages')} onPress={() => setShowAll(true)} />
          </Row>
        )}
      </Column>
      {value.map(({ code, level }, index) => (
        <OneOf<LanguageLevel | undefined>
          key={code}
          label={t('profile.levelOf', { language: words.language[code] })}
          hint={index === 0 ? hint : undefined}
          options={levels}
          value={level}
          onChange={(next) => onChange(value.map((skill) => (skill.code === code ? { code, level: next } : skill)))}
        />
      ))}
    </Column>
  );
}
