import { distanceKm, faultText, limits, readCoordinates, type Geo, type LocatedAddress } from '@nahstelle/contract';
import { useState, type ReactNode } from 'react';
import { TextEntry } from '@/components/form/TextEntry';
import { SiteMap } from '@/components/map/SiteMap';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Meta } from '@/components/ui/Fact';
import { Column, Row } from '@/components/ui/Layout';
import { useExactPosition } from '@/hooks/places';
import { useText } from '@/hooks/useText';

interface PinEditorProps {
  located: LocatedAddress;
  pin: Geo | undefined;
  onPin: (geo: Geo) => void;
}

/** The three ways to set a pin: dragging it, standing there, or pasting coordinates. */
export function PinEditor({ located, pin, onPin }: PinEditorProps): ReactNode {
  const { t, locale } = useText();
  const position = useExactPosition();
  const [pasted, setPasted] = useState<string>();
  const [refused, setRefused] = useState<Geo>();
  const isNear = (geo: Geo): boolean => distanceKm(geo, located.centre) <= limits.pinDistanceKm;
  const tooFar = faultText('pin_too_far', locale, { n: limits.pinDistanceKm });

  const place = (geo: Geo): void => {
    setPasted(undefined);
    setRefused(isNear(geo) ? undefined : geo);
    if (isNear(geo)) onPin(geo);
  };
  const paste = (text: string): void => {
    setPasted(text);
    setRefused(undefined);
    const geo = readCoordinates(text);
    if (geo && isNear(geo)) onPin(geo);
  };
  const faultOf = (text: string): string | undefined => {
    const geo = readCoordinates(text);
    if (!geo) return faultText('coordinates', locale);
    return isNear(geo) ? undefined : tooFar;
  };

  const precision = pin ? 'pinned' : located.precision;
  return (
    <Column gap={8}>
      {/* Drawn anew after a refusal, so that a pin dragged too far springs back. */}
      <SiteMap key={JSON.stringify(refused)} pins={[pin ?? located.geo]} onPinMove={place} />
      <Row aria-live="polite">
        <Meta
          icon={precision === 'approximate' ? 'location-outline' : 'checkmark-circle'}
          tone={precision === 'approximate' ? 'warning' : 'success'}
          text={t(`editor.precision_${precision}`)}
        />
      </Row>
      {refused && <Banner tone="danger" text={tooFar} />}
      <Row wrap>
        <Button
          small
          grow
          kind="outline"
          icon="navigate"
          label={t('editor.iAmThere')}
          busy={position.isPending}
          onPress={() => position.mutate(undefined, { onSuccess: place })}
        />
        {pasted === undefined && (
          <Button grow kind="plain" label={t('editor.pasteCoordinates')} onPress={() => setPasted('')} />
        )}
      </Row>
      {pasted !== undefined && (
        <TextEntry
          autoFocus
          autoCorrect={false}
          label={t('editor.coordinates')}
          placeholder="50.9413, 6.9583"
          value={pasted}
          onChangeText={paste}
          error={pasted ? faultOf(pasted) : undefined}
        />
      )}
    </Column>
  );
}
