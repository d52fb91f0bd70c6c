import type { SearchHint, SearchParams } from '@nahstelle/contract';
import type { ReactNode } from 'react';
import { Button } from '@/components/ui/Button';
import { Column } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { useSearchHints } from '@/hooks/search';
import { useText } from '@/hooks/useText';
import { changeFilters, useSearchStore } from '@/stores/search';
import { noFilters } from '@/utils/filters';

function follow({ change, radiusKm }: SearchHint): void {
  if (change === 'q') useSearchStore.setState({ q: '' });
  else if (change === 'minSalary') changeFilters({ minSalary: null, includeUnknownSalary: true });
  else changeFilters({ [change]: radiusKm ?? noFilters[change] });
}

/** Says which single change would find something, and makes it with one tap. */
export function NoResults({ query }: { query: SearchParams }): ReactNode {
  const { t, format } = useText();
  const hints = useSearchHints(query);
  return (
    <Column gap={8}>
      <Text tone="quiet">{t(hints?.length === 0 ? 'map.nothingAtAll' : 'map.nothingHere')}</Text>
      {hints?.map((hint) => (
        <Button
          key={hint.change}
          small
          kind="outline"
          label={t(`filters.hint_${hint.change}`, { total: format.number(hint.total), km: hint.radiusKm })}
          onPress={() => follow(hint)}
        />
      ))}
      {hints?.length === 0 && (
        <Button
          small
          kind="outline"
          label={t('filters.resetAll')}
          onPress={() => useSearchStore.setState({ filters: noFilters, q: '' })}
        />
      )}
    </Column>
  );
}
