/** Returns the point at turnFraction of a clockwise turn from the top of a circle. */
export function getPointOnCircle(
  center: number,
  radius: number,
  turnFraction: number,
): { x: number; y: number } {
  const angle = 2 * Math.PI * turnFraction;
  return { x: center + radius * Math.sin(angle), y: center - radius * Math.cos(angle) };
}
