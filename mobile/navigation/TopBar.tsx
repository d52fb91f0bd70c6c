import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { CountBadge } from '@/components/ui/Badge';
import { IconButton } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { Wordmark } from '@/components/ui/Wordmark';
import { sizes } from '@/constants/theme';
import { useText } from '@/hooks/useText';
import { themedStyles } from '@/hooks/useTheme';
import { go } from './go';
import { useTabs } from './tabs';

export function TopBar({ active }: { active: string | undefined }): ReactNode {
  const styles = useStyles();
  const { t } = useText();
  const { top } = useSafeAreaInsets();
  return (
    <View role="navigation" style={[styles.bar, { paddingTop: top }]}>
      <View style={styles.content}>
        <Wordmark />
        <View role="tablist" style={styles.tabs}>
          {useTabs().map(({ name, label, badge }) => (
            <Touchable
              key={name}
              role="tab"
              aria-selected={name === active}
              aria-label={badge ? t('nav.unread', { label, count: badge }) : label}
              onPress={() => go.tab(name)}
              style={[styles.tab, name === active && styles.activeTab]}
            >
              <Text
                variant="lead"
                weight={name === active ? 'bold' : 'medium'}
                tone={name === active ? 'accent' : 'text'}
              >
                {label}
              </Text>
              <CountBadge count={badge} />
            </Touchable>
          ))}
        </View>
        <IconButton icon="settings-outline" label={t('settings.title')} onPress={() => go.to('Settings')} />
      </View>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  bar: { backgroundColor: colors.card, borderBottomWidth: 1, borderColor: colors.hairline, alignItems: 'center' },
  content: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    width: '100%',
    maxWidth: sizes.page,
    paddingHorizontal: sizes.gutter,
  },
  tabs: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end' },
  tab: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    minHeight: sizes.topBar - 1,
    paddingHorizontal: 12,
    paddingTop: 3,
    borderBottomWidth: 3,
    borderColor: 'transparent',
  },
  activeTab: { borderColor: colors.mark },
}));
