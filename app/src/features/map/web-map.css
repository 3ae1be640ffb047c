/* The few rules that the app needs of MapLibre's 70 KB style sheet. */
.maplibregl-map {
  position: absolute;
  inset: 0;
  /* Unlike `hidden`, this cannot be scrolled by focusing a marker at the edge. */
  overflow: clip;
  -webkit-tap-highlight-color: transparent;
}
.maplibregl-canvas,
.maplibregl-marker {
  position: absolute;
  top: 0;
  left: 0;
  outline-offset: -2px;
}
.maplibregl-interactive {
  cursor: grab;
  user-select: none;
}
.maplibregl-interactive .maplibregl-canvas,
.maplibregl-interactive .maplibregl-marker {
  touch-action: none;
}
.maplibregl-marker > * {
  display: block;
  border-radius: 50%;
}
.maplibregl-marker {
  pointer-events: none;
  will-change: transform;
}
.maplibregl-marker button {
  pointer-events: auto;
  cursor: pointer;
}
.maplibregl-marker button:active {
  opacity: 0.7;
}
