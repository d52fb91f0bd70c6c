import { useWindowDimensions } from 'react-native';
import { sizes } from '@/constants/theme';

const CARD_WIDTH = 380;

/** How many cards of a phone's width fit side by side on a page. */
export function useColumns(): number {
  return Math.max(1, Math.floor(Math.min(useWindowDimensions().width, sizes.page) / CARD_WIDTH));
}
