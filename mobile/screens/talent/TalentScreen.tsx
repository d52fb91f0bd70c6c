import { useState, type ReactNode } from 'react';
import { FilterDialog } from '@/components/map/FilterDialog';
import { PlaceButton } from '@/components/map/PlaceButton';
import { PlaceDialog } from '@/components/map/PlaceDialog';
import { PublishingBlocked } from '@/components/postings/PublishingBlocked';
import { TalentCard } from '@/components/talent/TalentCard';
import { Button, IconButton } from '@/components/ui/Button';
import { Row } from '@/components/ui/Layout';
import { PagedList } from '@/components/ui/PagedList';
import { Screen } from '@/components/ui/Screen';
import { EmptyState } from '@/components/ui/States';
import { Text } from '@/components/ui/Text';
import { sizes } from '@/constants/theme';
import { useAccount } from '@/hooks/account';
import { useTalent } from '@/hooks/talent';
import { useColumns } from '@/hooks/useColumns';
import { useText } from '@/hooks/useText';
import { go } from '@/navigation/go';
import type { Centre } from '@/stores/search';
import { countActiveFilters, noFilters, talentParams } from '@/utils/filters';

function TalentSearch(): ReactNode {
  const { t } = useText();
  const columns = useColumns();
  const [filters, setFilters] = useState(noFilters);
  const [centre, setCentre] = useState<Centre>();
  const [dialog, setDialog] = useState<'place' | 'filters'>();
  const close = (): void => setDialog(undefined);
  const query = talentParams(filters, centre?.geo);
  const active = countActiveFilters(filters);
  const everywhere = (): void => {
    setCentre(undefined);
    close();
  };
  return (
    <>
      <Row spread style={{ paddingHorizontal: sizes.gutter }}>
        <PlaceButton place={centre?.label ?? t('map.everywhere')} onPress={() => setDialog('place')} />
        <IconButton
          icon="options-outline"
          label={t('filters.title')}
          active={active > 0}
          badge={active}
          onPress={() => setDialog('filters')}
        />
      </Row>
      <PagedList
        list={useTalent(query)}
        Item={TalentCard}
        columns={columns}
        scrollsUpOn={JSON.stringify(query)}
        header={<Text tone="quiet">{t('talent.privacy')}</Text>}
        empty={<EmptyState icon="people-outline" text={t('talent.none')} />}
      />
      {dialog === 'place' && (
        <PlaceDialog
          alternative={<Button small kind="outline" label={t('map.everywhere')} onPress={everywhere} />}
          onChoose={setCentre}
          onClose={close}
        />
      )}
      {dialog === 'filters' && (
        <FilterDialog of="talent" filters={filters} centre={centre?.geo} onApply={setFilters} onClose={close} />
      )}
    </>
  );
}

export function TalentScreen(): ReactNode {
  const { t } = useText();
  const blocked = Boolean(useAccount().data?.publishingBlockedBy);
  return (
    <Screen
      title={t('talent.title')}
      width="page"
      holdsList={!blocked}
      actions={<Button kind="plain" label={t('talent.inquiries')} onPress={() => go.to('Inquiries')} />}
    >
      {blocked ? <PublishingBlocked /> : <TalentSearch />}
    </Screen>
  );
}
