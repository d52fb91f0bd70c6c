import type { Geo, PostingInput, Site } from '@nahstelle/contract';
import { useRef, useState, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import type { TextInput } from 'react-native';
import { OneOf } from '@/components/form/Choices';
import { useField } from '@/components/form/fields';
import { TextEntry } from '@/components/form/TextEntry';
import { useLocatedAddress } from '@/hooks/companies';
import { useDebounced } from '@/hooks/useDebounced';
import type { Form } from '@/hooks/useSchemaForm';
import { useText } from '@/hooks/useText';
import { hasCode, messageOf } from '@/services/errors';
import type { PostingValues } from '@/utils/postingValues';
import { PinEditor } from './PinEditor';

export const TYPING_PAUSE_MS = 500;

export function AddressFields({ form, sites }: { form: Form<PostingValues, PostingInput>; sites: Site[] }): ReactNode {
  const { t } = useText();
  const input = useRef<TextInput>(null);
  const { value: address, onChange, error, frameRef } = useField(form, 'address', input);
  const pin = useWatch({ control: form.control, name: 'geo' });
  const [typing, setTyping] = useState(false);
  const located = useLocatedAddress(useDebounced(address.trim(), typing ? TYPING_PAUSE_MS : 0));
  // Half an address is no fault while it is still being typed.
  const fault = !typing && hasCode(located.error, 'invalid_input') ? messageOf(located.error) : undefined;
  const understood = located.data?.address;

  const setPin = (geo: Geo | undefined): void => form.setValue('geo', geo, { shouldDirty: true });
  const setAddress = (text: string): void => {
    if (text.trim() !== address.trim()) setPin(undefined);
    onChange(text);
  };

  return (
    <>
      <TextEntry
        ref={input}
        frameRef={frameRef}
        label={t('editor.address')}
        placeholder={t('editor.addressExample')}
        autoComplete="street-address"
        autoCorrect={false}
        value={address}
        onChangeText={setAddress}
        onFocus={() => setTyping(true)}
        onBlur={() => setTyping(false)}
        hint={understood && understood !== address.trim() ? t('editor.understood', { address: understood }) : undefined}
        error={error ?? fault}
      />
      {sites.some((site) => site.address !== address) && (
        <OneOf
          label={t('editor.knownSites')}
          most={6}
          options={sites.map((site) => ({ value: site.address, label: site.address }))}
          value={understood ?? address}
          onChange={setAddress}
        />
      )}
      {located.data && <PinEditor key={understood} located={located.data} pin={pin} onPin={setPin} />}
    </>
  );
}
