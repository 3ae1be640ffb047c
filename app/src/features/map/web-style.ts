import { basemapRoutes, SHAPES_MAX_ZOOM, TOWNS_MAX_ZOOM } from '@dive/core/basemap';
import type { Route } from '@dive/core/contract';
import type { SourceSpecification, StyleSpecification } from 'maplibre-gl';
import { serverUrl } from '@/lib/api';
import { FONT, type Colors } from '@/theme';

function tileSource({ path }: Route, maxzoom: number): SourceSpecification {
  return { type: 'vector', tiles: [serverUrl(`/api${path.replace(/:(\w)/g, '{$1}')}`)], maxzoom };
}

const shapes = (layer: string): { source: string; 'source-layer': string } => ({
  source: 'shapes',
  'source-layer': layer,
});

/** The bundled basemap. It names no glyph server, so MapLibre draws labels in the app's own font. */
export function webStyle({ sea, land, coast, muted }: Colors): StyleSpecification {
  const shore = { 'line-color': coast, 'line-width': 1 };
  return {
    version: 8,
    sources: {
      shapes: tileSource(basemapRoutes.shapes, SHAPES_MAX_ZOOM),
      towns: tileSource(basemapRoutes.towns, TOWNS_MAX_ZOOM),
    },
    layers: [
      { id: 'sea', type: 'background', paint: { 'background-color': sea } },
      { id: 'land', type: 'fill', ...shapes('land'), paint: { 'fill-color': land } },
      { id: 'coast', type: 'line', ...shapes('land'), paint: shore },
      { id: 'lakes', type: 'fill', ...shapes('lakes'), paint: { 'fill-color': sea } },
      { id: 'lake-shores', type: 'line', ...shapes('lakes'), minzoom: 4, paint: shore },
      {
        id: 'borders',
        type: 'line',
        ...shapes('borders'),
        paint: { 'line-color': muted, 'line-opacity': 0.35, 'line-width': 0.8 },
      },
      {
        id: 'towns',
        type: 'symbol',
        source: 'towns',
        'source-layer': 'towns',
        minzoom: 2,
        layout: {
          'text-field': ['get', 'name'],
          'text-font': [FONT.semibold],
          'text-size': 11,
          'text-padding': 10,
          // From close up, a name stands beside its town, where the town's pins do not cover it.
          'text-anchor': ['step', ['zoom'], 'center', 6, 'right'],
          'text-offset': ['step', ['zoom'], ['literal', [0, 0]], 6, ['literal', [-1.8, 0]]],
          'symbol-sort-key': ['get', 'rank'],
        },
        paint: { 'text-color': muted, 'text-halo-color': land, 'text-halo-width': 1.2 },
      },
    ],
  };
}
