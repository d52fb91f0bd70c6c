import { useColorScheme } from 'react-native';
import type { Scheme } from '@/constants/theme';

export const useSystemScheme = (): Scheme => (useColorScheme() === 'dark' ? 'dark' : 'light');
