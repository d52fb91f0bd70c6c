import type { DocumentRecord } from '@nahstelle/contract';
import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Column } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { sizes } from '@/constants/theme';
import { useOpenFile } from '@/hooks/profile';
import { useText } from '@/hooks/useText';
import { documentText } from '@/utils/describe';

/** A document that opens on a tap. */
export function DocumentRow({ document }: { document: DocumentRecord }): ReactNode {
  const texts = useText();
  const open = useOpenFile();
  const { id, fileName, mime } = document;
  return (
    <Touchable
      aria-label={texts.t('documents.open', { name: fileName })}
      disabled={open.isPending}
      onPress={() => open.mutate({ route: 'getDocumentFile', id, name: fileName, type: mime })}
      style={{
        flexDirection: 'row',
        alignItems: 'center',
        gap: 12,
        flexGrow: 1,
        flexShrink: 1,
        minHeight: sizes.touch,
      }}
    >
      {open.isPending ? (
        <ActivityIndicator aria-hidden />
      ) : (
        <Icon name={mime === 'application/pdf' ? 'document-text-outline' : 'image-outline'} size={22} color="mark" />
      )}
      <Column gap={0} style={{ flexShrink: 1 }}>
        <Text weight="medium" tone="accent" numberOfLines={2}>
          {fileName}
        </Text>
        <Text variant="meta" tone="quiet">
          {documentText(document, texts)}
        </Text>
      </Column>
    </Touchable>
  );
}
