import type { ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { FormScroll } from '@/components/form/FormScroll';
import { sizes } from '@/constants/theme';
import { useText } from '@/hooks/useText';
import { themedStyles, useIsWide } from '@/hooks/useTheme';
import { IconButton } from './Button';
import { Column, Row } from './Layout';
import { Text } from './Text';

interface DialogProps {
  title: string;
  onClose: () => void;
  footer?: ReactNode;
  /** Keeps its height while its content changes. */
  tall?: boolean;
  children: ReactNode;
}

/** A sheet on a phone, a centred card on wide screens. Open while mounted. A stray tap beside it loses nothing. */
export function Dialog({ title, onClose, footer, tall, children }: DialogProps): ReactNode {
  const styles = useStyles();
  const { t } = useText();
  const wide = useIsWide();
  const insets = useSafeAreaInsets();
  // Not animated: iOS lets one dialog replace another only then.
  return (
    <Modal transparent statusBarTranslucent navigationBarTranslucent aria-label={title} onRequestClose={onClose}>
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.scrim, wide && styles.centre, { paddingTop: insets.top + 16 }]}
      >
        <View
          style={[styles.panel, wide && styles.card, tall && styles.tall, { paddingBottom: wide ? 0 : insets.bottom }]}
        >
          <Row spread style={styles.header}>
            <Text variant="section" heading={1}>
              {title}
            </Text>
            <IconButton plain icon="close" label={t('common.close')} onPress={onClose} />
          </Row>
          <FormScroll tabIndex={0} keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
            {children}
          </FormScroll>
          {footer && (
            <Column gap={8} style={styles.footer}>
              {footer}
            </Column>
          )}
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const useStyles = themedStyles((colors) => ({
  scrim: { flex: 1, justifyContent: 'flex-end', backgroundColor: colors.scrim },
  centre: { justifyContent: 'center', alignItems: 'center' },
  panel: { flexShrink: 1, backgroundColor: colors.card, borderTopLeftRadius: 24, borderTopRightRadius: 24 },
  card: { width: 560, borderRadius: 24, marginBottom: 16 },
  tall: { height: 560 },
  header: { paddingLeft: sizes.gutter, paddingRight: 8, paddingTop: 12, paddingBottom: 4 },
  content: { padding: sizes.gutter, paddingTop: 4, gap: 16 },
  footer: { padding: sizes.gutter, paddingTop: 12, borderTopWidth: 1, borderColor: colors.hairline },
}));
