import { employmentTypes } from '@nahstelle/contract';
import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { Chip } from '@/components/ui/Chip';
import { useText } from '@/hooks/useText';
import { changeFilters, useSearchStore } from '@/stores/search';
import { toggled } from '@/utils/filters';

export function TypeChips(): ReactNode {
  const { t, words } = useText();
  const types = useSearchStore(({ filters }) => filters.types);
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      role="group"
      aria-label={t('posting.type')}
      style={{ flexGrow: 0, alignSelf: 'flex-start', maxWidth: '100%' }}
      contentContainerStyle={{ gap: 6 }}
    >
      {employmentTypes.map((type) => (
        <Chip
          key={type}
          role="checkbox"
          label={words.type[type]}
          selected={types.includes(type)}
          onPress={() => changeFilters({ types: toggled(types, type) })}
        />
      ))}
    </ScrollView>
  );
}
