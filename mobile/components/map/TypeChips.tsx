import { employmentTypes } from '@nahstelle/contract';
import type { ReactNode } from 'react';
import { Chip } from '@/components/ui/Chip';
import { Row } from '@/components/ui/Layout';
import { useText } from '@/hooks/useText';
import { changeFilters, useSearchStore } from '@/stores/search';
import { toggled } from '@/utils/filters';

export function TypeChips(): ReactNode {
  const { t, words } = useText();
  const types = useSearchStore(({ filters }) => filters.types);
  return (
    <Row wrap gap={6} role="group" aria-label={t('posting.type')} style={{ rowGap: 0, pointerEvents: 'box-none' }}>
      {employmentTypes.map((type) => (
        <Chip
          key={type}
          role="checkbox"
          label={words.type[type]}
          selected={types.includes(type)}
          onPress={() => changeFilters({ types: toggled(types, type) })}
        />
      ))}
    </Row>
  );
}
