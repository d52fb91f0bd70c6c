import { useIsFocused } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { Banner } from '@/components/ui/Banner';
import { Button, IconButton } from '@/components/ui/Button';
import { Row } from '@/components/ui/Layout';
import { SearchField } from '@/components/ui/SearchField';
import { useLocateMe, useNearestPlace, type SearchCentre } from '@/hooks/places';
import { useText } from '@/hooks/useText';
import { messageOf } from '@/services/errors';
import { changeFilters, chooseCentre, useSearchStore } from '@/stores/search';
import { countActiveFilters } from '@/utils/filters';
import { FilterDialog } from './FilterDialog';
import { PlaceButton } from './PlaceButton';
import { PlaceDialog } from './PlaceDialog';

function MyLocation({ onFound }: { onFound: () => void }): ReactNode {
  const { t } = useText();
  const locate = useLocateMe();
  return (
    <>
      <Button
        small
        kind="outline"
        icon="navigate"
        label={t('map.useLocation')}
        busy={locate.isPending}
        onPress={() => locate.mutate(undefined, { onSuccess: onFound })}
      />
      {locate.error && <Banner tone="warning" text={messageOf(locate.error)} />}
    </>
  );
}

/** What, where and the filters. With no centre to be had, it asks for a postcode by itself, once. */
export function SearchBar({ centre, waiting, failure }: SearchCentre): ReactNode {
  const { t } = useText();
  const q = useSearchStore((search) => search.q);
  const filters = useSearchStore((search) => search.filters);
  const [dialog, setDialog] = useState<'place' | 'filters'>();
  const [prompted, setPrompted] = useState(false);
  const prompting = useIsFocused() && !centre && !waiting && !prompted && dialog !== 'filters';
  const nearest = useNearestPlace(centre && !centre.label ? centre.geo : undefined);
  const place = centre
    ? centre.label || (nearest?.place ?? t('map.here'))
    : t(waiting ? 'map.locating' : 'map.everywhere');
  const active = countActiveFilters(filters);
  const closePlace = (): void => {
    setDialog(undefined);
    setPrompted(true);
  };
  return (
    <Row>
      <SearchField label={t('map.what')} value={q} onChange={(text) => useSearchStore.setState({ q: text })} />
      <PlaceButton place={place} nearMe={centre?.source === 'device'} onPress={() => setDialog('place')} />
      <IconButton
        icon="options-outline"
        label={active ? t('filters.active', { count: active }) : t('filters.title')}
        active={active > 0}
        badge={active}
        onPress={() => setDialog('filters')}
      />
      {(dialog === 'place' || prompting) && (
        <PlaceDialog
          reason={!centre && failure ? t(`map.prompt_${failure}`) : undefined}
          alternative={<MyLocation onFound={closePlace} />}
          onChoose={chooseCentre}
          onClose={closePlace}
        />
      )}
      {dialog === 'filters' && (
        <FilterDialog
          of="postings"
          filters={filters}
          centre={centre?.geo}
          q={q}
          onApply={changeFilters}
          onClose={() => setDialog(undefined)}
        />
      )}
    </Row>
  );
}
