import type { Position } from '@dive/core/geo';

/** A phone's map keeps its own tiles, and draws the pin on a grid without them. */
export function keepPreview(_: Position): void {}
