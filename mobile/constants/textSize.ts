/** A font size or line height. The phone scales it by the system's text size itself. */
export const textSize = (points: number, _mostTimes?: number | null): number => points;
