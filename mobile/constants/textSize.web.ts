/** In rem, so that text follows the browser's font size. React Native's types know only numbers. */
export function textSize(points: number, mostTimes?: number | null): number {
  const size = `${points / 16}rem`;
  return (mostTimes ? `min(${size}, ${points * mostTimes}px)` : size) as unknown as number;
}
