import type { SearchParams } from '@nahstelle/contract';
import type { ReactNode } from 'react';
import { PostingCard } from '@/components/postings/PostingCard';
import { IconButton } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { Card, Column, Row } from '@/components/ui/Layout';
import { LogoTile } from '@/components/ui/LogoTile';
import { PagedList } from '@/components/ui/PagedList';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { sizes } from '@/constants/theme';
import { listOf } from '@/hooks/api';
import { usePostingsOf } from '@/hooks/search';
import { useText } from '@/hooks/useText';
import { go } from '@/navigation/go';
import { clearMapFocus, useMapFocus, type SiteMarker } from '@/stores/mapFocus';
import type { ScrollComponent } from './Results';

const heading = { paddingLeft: sizes.gutter, paddingRight: 8, minHeight: 60 };

function SiteLine({ site, detail }: { site: SiteMarker; detail: string }): ReactNode {
  return (
    <Row gap={12}>
      <LogoTile name={site.name ?? ''} logoPath={site.logoPath} size={44} />
      <Column gap={0} style={{ flexShrink: 1 }}>
        <Text variant="cardTitle" tone="accent" numberOfLines={2}>
          {site.name}
        </Text>
        <Text variant="meta" tone="quiet">
          {detail}
        </Text>
      </Column>
      <Icon name="chevron-forward" size={18} color="accent" />
    </Row>
  );
}

function StackedSite({ item }: { item: SiteMarker }): ReactNode {
  const { t } = useText();
  return (
    <Card onPress={() => useMapFocus.setState({ selected: item })} style={{ paddingVertical: 10 }}>
      <SiteLine site={item} detail={t('map.postings', { count: item.count })} />
    </Card>
  );
}

interface SelectionProps {
  query: SearchParams;
  /** Without it, only the heading shows. */
  listed: boolean;
  ScrollComponent: ScrollComponent;
}

function SitePostings({ site, query, listed, ScrollComponent }: SelectionProps & { site: SiteMarker }): ReactNode {
  const { t } = useText();
  const list = usePostingsOf({ ...query, siteId: site.siteId });
  return (
    <>
      <Row style={heading}>
        <Touchable
          aria-label={t('company.open', { name: site.name })}
          onPress={() => go.to('Company', { id: site.companyId })}
          style={{ flex: 1 }}
        >
          <SiteLine site={site} detail={t('map.postingsHere', { count: list.total ?? site.count })} />
        </Touchable>
        <IconButton
          plain
          icon="close"
          label={t('map.closeSelection')}
          onPress={() => useMapFocus.setState({ selected: null })}
        />
      </Row>
      {listed && (
        <PagedList
          list={list}
          Item={PostingCard}
          empty={<Text tone="quiet">{t('map.nothingHere')}</Text>}
          ScrollComponent={ScrollComponent}
        />
      )}
    </>
  );
}

/** The tapped company and its postings, or the companies that share the tapped spot. */
export function Selection(props: SelectionProps): ReactNode {
  const { t } = useText();
  const { listed, ScrollComponent } = props;
  const selected = useMapFocus((focus) => focus.selected);
  const stack = useMapFocus((focus) => focus.stack) ?? [];
  return (
    <Column gap={4} grow>
      {selected ? (
        <SitePostings key={selected.siteId} site={selected} {...props} />
      ) : (
        <>
          <Row spread style={heading}>
            <Text variant="section" heading={1}>
              {t('map.companiesHere', { count: stack.length })}
            </Text>
            <IconButton plain icon="close" label={t('map.closeSelection')} onPress={clearMapFocus} />
          </Row>
          {listed && (
            <PagedList
              list={listOf(stack.map((site) => ({ ...site, id: site.siteId })))}
              Item={StackedSite}
              ScrollComponent={ScrollComponent}
            />
          )}
        </>
      )}
    </Column>
  );
}
