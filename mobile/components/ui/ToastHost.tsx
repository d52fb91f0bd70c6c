import { useEffect, type ReactNode } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message';
import type { Look } from '@/constants/statuses';
import { useTheme } from '@/hooks/useTheme';
import { Icon } from './Icon';
import { Card, Column, Row } from './Layout';
import { Text } from './Text';

function ToastCard({ text1 = '', text2, onPress, tone, icon }: ToastConfigParams<unknown> & Look): ReactNode {
  const { colors } = useTheme();
  useEffect(() => AccessibilityInfo.announceForAccessibility(text1), [text1]);
  return (
    <View role="alert" style={{ width: '92%', maxWidth: 480 }}>
      <Card
        onPress={() => onPress()}
        style={{ borderColor: colors[tone], paddingVertical: 12, boxShadow: '0 4px 16px rgba(0, 0, 0, 0.15)' }}
      >
        <Row gap={12}>
          <Icon name={icon} size={22} color={tone} />
          <Column gap={0} grow>
            <Text weight="bold">{text1}</Text>
            {text2 ? (
              <Text variant="meta" tone="quiet" numberOfLines={2}>
                {text2}
              </Text>
            ) : null}
          </Column>
        </Row>
      </Card>
    </View>
  );
}

const toast = (look: Look) => (params: ToastConfigParams<unknown>) =>
  params.isVisible && <ToastCard {...params} {...look} />;

const config: ToastConfig = {
  success: toast({ tone: 'success', icon: 'checkmark-circle' }),
  error: toast({ tone: 'danger', icon: 'alert-circle-outline' }),
  info: toast({ tone: 'accent', icon: 'notifications-outline' }),
};

export function ToastHost(): ReactNode {
  // Below the header, so that it never covers the back button or the top bar.
  return <Toast config={config} topOffset={useSafeAreaInsets().top + 74} />;
}
