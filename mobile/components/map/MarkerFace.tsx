import type { Marker, PostingMarks } from '@nahstelle/contract';
import { createContext, use, type ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { LogoTile } from '@/components/ui/LogoTile';
import { Text } from '@/components/ui/Text';
import { useText } from '@/hooks/useText';
import { themedStyles } from '@/hooks/useTheme';
import { useMapFocus } from '@/stores/mapFocus';
import { loneSite, postingsIn } from '@/utils/markers';
import { MARKER_SIZE } from './canvas';

export const MarksContext = createContext<PostingMarks | undefined>(undefined);

export interface MarkerLook {
  label: string;
  count: number;
  site: Marker | undefined;
  highlighted: boolean;
  mark: 'applied' | 'saved' | undefined;
}

/** How a marker or a cluster looks. It re-renders its caller only when that look changes. */
export function useMarkerLook(members: Marker[]): MarkerLook {
  const { t } = useText();
  const marks = use(MarksContext);
  const holdsAny = (siteIds: (string | undefined)[] = []): boolean =>
    members.some(({ siteId }) => siteId && siteIds.includes(siteId));
  const highlighted = useMapFocus(({ selected, stack, pointedSiteIds }) =>
    holdsAny([selected?.siteId, stack?.[0]?.siteId, ...pointedSiteIds])
  );
  const mark = holdsAny(marks?.appliedSiteIds) ? 'applied' : holdsAny(marks?.savedSiteIds) ? 'saved' : undefined;
  const site = loneSite(members);
  const count = postingsIn(members);
  const label = [site?.name ?? t('map.cluster'), t('map.postings', { count }), mark && t(`posting.${mark}`)]
    .filter(Boolean)
    .join(', ');
  return { label, count, site, highlighted, mark };
}

const shortCount = (count: number): string => (count < 10_000 ? String(count) : `${Math.round(count / 1000)}k`);

/** Always the same size, with nothing overflowing: Android draws a marker into a bitmap of its bounds. */
export function MarkerFace({ look, onLogoLoad }: { look: MarkerLook; onLogoLoad?: () => void }): ReactNode {
  const styles = useStyles();
  const { site, count, highlighted, mark } = look;
  const diameter = count < 10 ? 36 : count < 100 ? 42 : 48;
  return (
    <View collapsable={false} aria-hidden style={styles.frame}>
      {highlighted && <View style={[styles.halo, !site && styles.round]} />}
      {site ? (
        <>
          <View style={[styles.tile, highlighted && styles.highlighted]}>
            <LogoTile
              name={site.name ?? ''}
              logoPath={site.logoPath}
              size={highlighted ? 38 : 32}
              onLoad={onLogoLoad}
            />
          </View>
          <View style={[styles.corner, styles.count]}>
            <Text weight="bold" tone="onAccent" allowFontScaling={false} style={styles.countText}>
              {shortCount(count)}
            </Text>
          </View>
        </>
      ) : (
        <View style={[styles.cluster, { width: diameter, height: diameter }, highlighted && styles.highlighted]}>
          <Text weight="bold" tone="onMark" allowFontScaling={false} style={styles.clusterText}>
            {shortCount(count)}
          </Text>
        </View>
      )}
      {mark && (
        <View style={[styles.corner, styles[mark]]}>
          <Icon name={mark === 'applied' ? 'checkmark' : 'bookmark'} size={11} color="onAccent" />
        </View>
      )}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  frame: { width: MARKER_SIZE, height: MARKER_SIZE, alignItems: 'center', justifyContent: 'center' },
  halo: {
    position: 'absolute',
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    borderRadius: 16,
    backgroundColor: colors.mark,
    opacity: 0.35,
  },
  round: { borderRadius: MARKER_SIZE / 2 },
  tile: { borderRadius: 10, borderWidth: 2, borderColor: colors.mark, backgroundColor: colors.card },
  highlighted: { borderColor: colors.text, borderWidth: 3 },
  cluster: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 24,
    borderWidth: 2,
    borderColor: colors.card,
    backgroundColor: colors.mark,
  },
  clusterText: { fontSize: 14, lineHeight: 18 },
  corner: {
    position: 'absolute',
    minWidth: 20,
    height: 20,
    borderRadius: 10,
    borderWidth: 1.5,
    borderColor: colors.card,
    alignItems: 'center',
    justifyContent: 'center',
  },
  count: { top: 0, right: 0, paddingHorizontal: 3, backgroundColor: colors.accent },
  countText: { fontSize: 11, lineHeight: 15 },
  applied: { bottom: 2, left: 2, backgroundColor: colors.success },
  saved: { bottom: 2, left: 2, backgroundColor: colors.warning },
}));
