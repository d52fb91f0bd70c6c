import { limits } from '@nahstelle/contract';
import type { ReactNode } from 'react';
import { TextInput, View } from 'react-native';
import { textSize } from '@/constants/textSize';
import { fonts, sizes } from '@/constants/theme';
import { useText } from '@/hooks/useText';
import { themedStyles, useTheme } from '@/hooks/useTheme';
import { IconButton } from './Button';
import { Icon } from './Icon';

export function SearchField({
  label,
  value,
  onChange,
}: {
  label: string;
  value: string;
  onChange: (text: string) => void;
}): ReactNode {
  const styles = useStyles();
  const { t } = useText();
  return (
    <View style={styles.frame}>
      <TextInput
        aria-label={label}
        placeholder={label}
        placeholderTextColor={useTheme().colors.quiet}
        value={value}
        onChangeText={onChange}
        maxLength={limits.query}
        enterKeyHint="search"
        autoCorrect={false}
        style={[styles.input, value !== '' && { paddingRight: 40 }]}
      />
      <View style={styles.icon}>
        <Icon name="search" size={18} />
      </View>
      {value !== '' && (
        <View style={styles.clear}>
          <IconButton plain icon="close-circle" label={t('common.clearSearch')} onPress={() => onChange('')} />
        </View>
      )}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  frame: { flexGrow: 1, flexBasis: 120, justifyContent: 'center' },
  input: {
    width: '100%',
    minHeight: sizes.field,
    paddingLeft: 36,
    paddingRight: 8,
    borderRadius: sizes.radius,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.field,
    color: colors.text,
    fontFamily: fonts.regular,
    fontSize: textSize(16),
  },
  icon: { position: 'absolute', left: 12, pointerEvents: 'none' },
  clear: { position: 'absolute', right: 0 },
}));
