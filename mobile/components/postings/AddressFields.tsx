import { distanceKm, faultText, limits, readCoordinates, type Geo, type LocatedAddress } from '@nahstelle/contract';
import { useState, type ReactNode } from 'react';
import { TextEntry } from '@/components/form/TextEntry';
import { SiteMap } from '@/components/map/SiteMap';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Chip } from '@/components/ui/Chip';
import { Meta } from '@/components/ui/Fact';
import { Column, Row } from '@/components/ui/Layout';
import { useLocatedAddress, useSites } from '@/hooks/companies';
import { useExactPosition } from '@/hooks/places';
import { useDebounced } from '@/hooks/useDebounced';
import { useText } from '@/hooks/useText';
import { hasCode, messageOf } from '@/services/errors';

interface PinEditorProps {
  located: LocatedAddress;
  pin: Geo | undefined;
  onPin: (geo: Geo) => void;
}

/** The three ways to set a pin: dragging it, standing there, or pasting coordinates. */
function PinEditor({ located, pin, onPin }: PinEditorProps): ReactNode {
  const { t, locale } = useText();
  const position = useExactPosition();
  const [pasted, setPasted] = useState<string>();
  const [refused, setRefused] = useState<Geo>();
  const place = (geo: Geo): void => {
    const tooFar = distanceKm(geo, located.centre) > limits.pinDistanceKm;
    setRefused(tooFar ? geo : undefined);
    if (!tooFar) onPin(geo);
  };
  const paste = (text: string): void => {
    setPasted(text);
    const geo = readCoordinates(text);
    if (geo) place(geo);
  };
  const precision = pin ? 'pinned' : located.precision;
  return (
    <Column gap={8}>
      {/* Drawn anew after a refusal, so that a pin dragged too far springs back. */}
      <SiteMap key={JSON.stringify(refused)} pins={[pin ?? located.geo]} onPinMove={place} />
      <Meta
        icon="location-outline"
        tone={precision === 'approximate' ? 'warning' : 'success'}
        text={t(`editor.precision_${precision}`)}
      />
      {refused && <Banner tone="danger" text={faultText('pin_too_far', locale, { n: limits.pinDistanceKm })} />}
      <Row wrap>
        <Button
          small
          kind="outline"
          icon="navigate"
          label={t('editor.iAmThere')}
          busy={position.isPending}
          onPress={() => position.mutate(undefined, { onSuccess: place })}
        />
        {pasted === undefined && (
          <Button small kind="outline" label={t('editor.pasteCoordinates')} onPress={() => setPasted('')} />
        )}
      </Row>
      {pasted !== undefined && (
        <TextEntry
          autoFocus
          label={t('editor.coordinates')}
          placeholder="50.9413, 6.9583"
          value={pasted}
          onChangeText={paste}
          error={pasted && !readCoordinates(pasted) ? faultText('coordinates', locale) : undefined}
        />
      )}
    </Column>
  );
}

interface AddressFieldsProps {
  address: string;
  pin: Geo | undefined;
  error: string | undefined;
  onChange: (address: string, pin: Geo | undefined) => void;
}

export function AddressFields({ address, pin, error, onChange }: AddressFieldsProps): ReactNode {
  const { t } = useText();
  const sites = useSites().data ?? [];
  const [typing, setTyping] = useState(false);
  const located = useLocatedAddress(useDebounced(address.trim(), typing ? 500 : 0));
  // Half an address is no fault while it is still being typed.
  const fault = !typing && hasCode(located.error, 'invalid_input') ? messageOf(located.error) : undefined;
  return (
    <Column gap={8}>
      <TextEntry
        label={t('editor.address')}
        placeholder={t('editor.addressExample')}
        autoComplete="street-address"
        value={address}
        onChangeText={(text) => onChange(text, undefined)}
        onFocus={() => setTyping(true)}
        onBlur={() => setTyping(false)}
        error={error ?? fault}
      />
      {sites.length > 0 && (
        <Row wrap role="radiogroup" aria-label={t('company.sites')} style={{ rowGap: 0 }}>
          {sites.map((site) => (
            <Chip
              key={site.id}
              role="radio"
              icon="business-outline"
              label={site.address}
              selected={site.address === address}
              onPress={() => onChange(site.address, undefined)}
            />
          ))}
        </Row>
      )}
      {located.data && (
        <PinEditor
          key={located.data.address}
          located={located.data}
          pin={pin}
          onPin={(geo) => onChange(address, geo)}
        />
      )}
    </Column>
  );
}
