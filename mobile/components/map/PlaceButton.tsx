import type { ReactNode } from 'react';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { sizes } from '@/constants/theme';
import { useText } from '@/hooks/useText';
import { themedStyles } from '@/hooks/useTheme';

export function PlaceButton({
  place,
  nearMe,
  onPress,
}: {
  place: string;
  nearMe?: boolean;
  onPress: () => void;
}): ReactNode {
  const { t } = useText();
  return (
    <Touchable aria-label={t('map.changePlace', { place })} onPress={onPress} style={useStyles().button}>
      <Icon name={nearMe ? 'navigate' : 'location'} size={16} color="mark" />
      <Text weight="medium" numberOfLines={1}>
        {place}
      </Text>
    </Touchable>
  );
}

const useStyles = themedStyles((colors) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    flexShrink: 1,
    maxWidth: 200,
    minHeight: sizes.field,
    paddingHorizontal: 10,
    borderRadius: sizes.radius,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.field,
  },
}));
