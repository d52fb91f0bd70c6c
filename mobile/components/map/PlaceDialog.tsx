import { limits, type PlaceSuggestion } from '@nahstelle/contract';
import { useState, type ReactNode } from 'react';
import { TextEntry } from '@/components/form/TextEntry';
import { Button } from '@/components/ui/Button';
import { Dialog } from '@/components/ui/Dialog';
import { Column } from '@/components/ui/Layout';
import { LinkRow } from '@/components/ui/LinkRow';
import { Text } from '@/components/ui/Text';
import { usePlaceSuggestions, useResolvePlace } from '@/hooks/places';
import { useDebounced } from '@/hooks/useDebounced';
import { useText } from '@/hooks/useText';
import { messageOf } from '@/services/errors';
import type { Centre } from '@/stores/search';

interface PlaceDialogProps {
  /** Why the app asks, when it opens the dialog itself. */
  reason?: string;
  /** A way on without typing, such as "my location". */
  alternative?: ReactNode;
  onChoose: (centre: Centre) => void;
  onClose: () => void;
}

const nameOf = ({ postcode, place }: PlaceSuggestion): string => (postcode ? `${postcode} ${place}` : place);

export function PlaceDialog({ reason, alternative, onChoose, onClose }: PlaceDialogProps): ReactNode {
  const { t } = useText();
  const [typed, setTyped] = useState('');
  const suggestions = usePlaceSuggestions(useDebounced(typed.trim(), 120)).data ?? [];
  const resolve = useResolvePlace();
  const choose = (place: PlaceSuggestion): void => {
    onChoose({ geo: place.geo, label: nameOf(place), source: 'typed' });
    onClose();
  };
  const submit = (): void => resolve.mutate(typed.trim(), { onSuccess: choose });
  return (
    <Dialog
      tall
      title={t('map.whereTitle')}
      onClose={onClose}
      footer={
        <Button label={t('map.searchThere')} disabled={!typed.trim()} busy={resolve.isPending} onPress={submit} />
      }
    >
      {reason ? <Text tone="quiet">{reason}</Text> : null}
      <TextEntry
        autoFocus
        label={t('map.postcodeOrTown')}
        value={typed}
        onChangeText={(text) => {
          setTyped(text);
          resolve.reset();
        }}
        onSubmitEditing={submit}
        maxLength={limits.query}
        enterKeyHint="search"
        autoCorrect={false}
        error={resolve.error ? messageOf(resolve.error) : undefined}
      />
      <Column gap={8}>
        {typed.trim().length > 1
          ? suggestions.map((place) => (
              <LinkRow
                key={`${nameOf(place)}${place.geo.lat}`}
                icon="location-outline"
                title={nameOf(place)}
                detail={place.region}
                onPress={() => choose(place)}
              />
            ))
          : alternative}
      </Column>
    </Dialog>
  );
}
