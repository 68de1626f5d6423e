/* The z-index keeps Leaflet's panes below the controls that the app draws over the map. */
.map,
.map .leaflet-container {
  position: absolute;
  inset: 0;
  z-index: 0;
  /* The land colour of the tiles, so that a tile that is still loading leaves no band. */
  background: light-dark(#e4efdc, #1f2f2f);
}

.map[data-interactive='false'],
.map[data-interactive='false'] * {
  pointer-events: none !important;
}

/* At a fractional zoom, tiles that do not overlap show a seam. */
.map .leaflet-container .preview-tiles img {
  width: 513px !important;
  height: 513px !important;
  mix-blend-mode: normal;
}

.map-marker > *,
.map-label > * {
  position: absolute;
  transform: translate(-50%, -50%);
}

.map-marker button {
  display: block;
  padding: 0;
  border: 0;
  background: none;
  cursor: pointer;
}

.map-label > * {
  color: light-dark(#5a677c, #a0aec0);
  font: 12px/16px Inter-Medium;
  white-space: nowrap;
  paint-order: stroke;
  -webkit-text-stroke: 3px light-dark(#f8f6f0, #1a222b);
}

.map-label > strong {
  color: light-dark(#3c4759, #d3dbe6);
  font: 14px/20px Inter-SemiBold;
}

.map .leaflet-control-scale-line {
  border-width: 0 1px 1px;
  border-color: currentColor;
  background: none;
  color: light-dark(#3c4759, #d3dbe6);
  font: 12px/14px Inter-Medium;
  text-shadow: none;
}
