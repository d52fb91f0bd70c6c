import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { CountBadge } from '@/components/ui/Badge';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useText } from '@/hooks/useText';
import { themedStyles } from '@/hooks/useTheme';
import { go } from './go';
import { useTabs } from './tabs';

export function BottomBar({ active }: { active: string | undefined }): ReactNode {
  const styles = useStyles();
  const { t } = useText();
  const { bottom } = useSafeAreaInsets();
  return (
    <View role="navigation" style={[styles.bar, { paddingBottom: bottom }]}>
      <View role="tablist" style={styles.tabs}>
        {useTabs().map(({ name, label, icon, activeIcon, badge }) => (
          <Touchable
            key={name}
            role="tab"
            aria-selected={name === active}
            aria-label={badge ? t('nav.unread', { label, count: badge }) : label}
            onPress={() => go.tab(name)}
            style={styles.tab}
          >
            <View>
              <Icon name={name === active ? activeIcon : icon} size={24} color={name === active ? 'mark' : 'quiet'} />
              <CountBadge count={badge} floating />
            </View>
            <Text
              variant="meta"
              weight="medium"
              tone={name === active ? 'accent' : 'quiet'}
              numberOfLines={1}
              maxFontSizeMultiplier={1.15}
            >
              {label}
            </Text>
          </Touchable>
        ))}
      </View>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  bar: { backgroundColor: colors.card, borderTopWidth: 1, borderColor: colors.hairline },
  tabs: { flexDirection: 'row', minHeight: 65 },
  // Sized by their labels, so that "Bewerbungen" fits on a phone 360 wide.
  tab: { flexGrow: 1, flexShrink: 1, minWidth: 56, alignItems: 'center', justifyContent: 'center', gap: 2 },
}));
