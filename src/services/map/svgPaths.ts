import type { Box, Point } from '@/models/map';

export function formatViewBox({ x, y, w, h }: Box): string {
  return `${x} ${y} ${w} ${h}`;
}

export function formatPolyline(points: readonly Point[]): string {
  return `M${points.map(({ x, y }) => `${x} ${y}`).join('L')}`;
}

export function formatRoundedBox({ x, y, w, h }: Box, radius: number): string {
  const right = x + w;
  const bottom = y + h;
  return (
    `M${x + radius} ${y}H${right - radius}Q${right} ${y} ${right} ${y + radius}` +
    `V${bottom - radius}Q${right} ${bottom} ${right - radius} ${bottom}` +
    `H${x + radius}Q${x} ${bottom} ${x} ${bottom - radius}` +
    `V${y + radius}Q${x} ${y} ${x + radius} ${y}Z`
  );
}
