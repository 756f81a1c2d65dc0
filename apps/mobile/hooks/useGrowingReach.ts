import { startTransition, useEffect, useMemo, useState } from 'react';
import type { Point } from '@memorial/core/tree-layout';

const BATCH = 16;
const PAUSE_MS = 50;

/** How far from `focus` to draw. It takes in a few more points at each step, until it is infinite. */
export function useGrowingReach(points: readonly Point[], focus: Point): number {
  const [count, setCount] = useState(BATCH);
  const distances = useMemo(
    () => points.map(({ x, y }) => Math.hypot(x - focus.x, y - focus.y)).sort((a, b) => a - b),
    [points, focus.x, focus.y],
  );
  const reach = distances[count] ?? Infinity;

  useEffect(() => {
    if (reach === Infinity) return;
    // The pause lets each batch reach the screen, and touches through.
    const timer = setTimeout(() => startTransition(() => setCount(count + BATCH)), PAUSE_MS);
    return () => clearTimeout(timer);
  }, [count, reach]);

  return reach;
}
