import type { Map as LibreMap } from 'maplibre-gl';
import { useLayoutEffect, useState, type ReactNode } from 'react';
import { createPortal } from 'react-dom';
import { MarkerView, stackOrder } from './MarkerView';
import type { MapMarker } from './types';
import type { MapLibre } from './use-map-library';

interface WebMarkerProps {
  library: MapLibre;
  map: LibreMap;
  marker: MapMarker;
  selected: boolean;
  onPress?(): void;
  onHover(isOver: boolean): void;
}

export function WebMarker(props: WebMarkerProps): ReactNode {
  const { library, map, marker, selected, onPress, onHover } = props;
  const { lat, lon, label, look } = marker;
  const [anchor] = useState(() =>
    new library.Marker({ element: document.createElement('div') }).setLngLat([lon, lat]),
  );
  const order = stackOrder(look, selected);

  useLayoutEffect(() => {
    anchor.addTo(map);
    return () => void anchor.remove();
  }, [anchor, map]);
  useLayoutEffect(() => void anchor.setLngLat([lon, lat]), [anchor, lat, lon]);
  useLayoutEffect(
    () => anchor.getElement().style.setProperty('z-index', String(order)),
    [anchor, order],
  );

  const view = <MarkerView look={look} selected={selected} />;
  return createPortal(
    onPress ? (
      <button
        type="button"
        aria-label={label}
        aria-current={selected}
        onClick={onPress}
        onMouseEnter={() => onHover(true)}
        onMouseLeave={() => onHover(false)}
        onFocus={() => onHover(true)}
        onBlur={() => onHover(false)}
      >
        {view}
      </button>
    ) : (
      <div role="img" aria-label={label}>
        {view}
      </div>
    ),
    anchor.getElement(),
  );
}
