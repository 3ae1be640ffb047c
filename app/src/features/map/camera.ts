import { fitBounds, shifted, type Size } from '@dive/core/basemap';
import type { Camera, Focus, Inset } from './types';

export const WORLD: Camera = { bounds: [-180, -55, 180, 70] };

/** Room for the markers on the edge of a box. */
const MARGIN = 36;
const SMALLEST_FRAME = 80;
/** A box around one point would otherwise be shown with no coast in sight. */
const CLOSEST_FIT = 13;

function focusInFrame(camera: Camera, frame: Size): Focus {
  if (!('bounds' in camera)) return camera;
  const { center, zoom } = fitBounds(camera.bounds, {
    width: Math.max(frame.width - 2 * MARGIN, SMALLEST_FRAME),
    height: Math.max(frame.height - 2 * MARGIN, SMALLEST_FRAME),
  });
  return { center, zoom: Math.min(zoom, camera.maxZoom ?? CLOSEST_FIT) };
}

/** The centre and zoom that put the camera's subject in the uncovered part of the map. */
export function focusOf(camera: Camera, size: Size, { top = 0, bottom = 0 }: Inset = {}): Focus {
  const { center, zoom } = focusInFrame(camera, { ...size, height: size.height - top - bottom });
  return { center: shifted(center, zoom, 0, (bottom - top) / 2), zoom };
}

/** How close the still map on a card is. */
export const PREVIEW_ZOOM = 9;
