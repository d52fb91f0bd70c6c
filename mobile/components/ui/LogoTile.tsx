import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { serverUrl } from '@/constants/config';
import { fonts, palettes } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';
import { Text } from './Text';

interface LogoTileProps {
  name: string;
  logoPath?: string | null;
  size?: number;
  round?: boolean;
  /** Instead of the name's first letter. */
  initials?: string;
  onLoad?: () => void;
}

const firstLetter = (name: string): string => /[\dA-Za-zÀ-ž]/.exec(name)?.[0].toUpperCase() ?? [...name][0] ?? '';

/** A logo, or the initial where there is none. Decorative: the name always stands beside it. */
export function LogoTile({ name, logoPath, size = 56, round, initials, onLoad }: LogoTileProps): ReactNode {
  const { colors } = useTheme();
  const shape = { width: size, height: size, borderRadius: round ? size / 2 : 8 };
  return (
    <View
      aria-hidden
      style={[
        shape,
        {
          alignItems: 'center',
          justifyContent: 'center',
          overflow: 'hidden',
          backgroundColor: logoPath ? palettes.light.card : colors.accentTint,
        },
      ]}
    >
      {logoPath ? (
        <Image
          source={{ uri: serverUrl + logoPath }}
          alt=""
          recyclingKey={logoPath}
          contentFit="contain"
          onLoad={onLoad}
          style={shape}
        />
      ) : (
        <Text
          tone="accent"
          allowFontScaling={false}
          style={{ fontFamily: fonts.bold, fontSize: size * (initials ? 0.32 : 0.44), lineHeight: size * 0.6 }}
        >
          {initials ?? firstLetter(name)}
        </Text>
      )}
    </View>
  );
}
