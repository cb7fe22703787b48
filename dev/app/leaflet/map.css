.map-frame {
  position: absolute;
  inset: 0;
  isolation: isolate;
}

.map-frame .leaflet-container {
  height: 100%;
  background: var(--map-land);
  font-family: -apple-system, 'Segoe UI', Roboto, Helvetica, Arial, sans-serif;
}

.map-frame .leaflet-bottom {
  bottom: var(--map-padding-bottom);
}

.map-frame .leaflet-container .leaflet-control {
  margin: 0 12px 5px;
  pointer-events: none;
}

.map-frame .leaflet-container .leaflet-control-attribution,
.map-frame .leaflet-control-scale-line {
  background: color-mix(in srgb, var(--map-label-halo) 85%, transparent);
  color: var(--map-label);
  font-size: 10px;
  line-height: 12px;
  text-shadow: none;
}

.map-frame .leaflet-control-attribution {
  max-width: 112px;
  padding: 1px 3px;
  border-radius: 3px;
  text-align: right;
}

.map-frame .leaflet-control-scale-line {
  border-color: var(--map-label);
  border-width: 1.5px;
}

.map-marker {
  position: absolute;
  width: max-content;
  padding: 0;
  border: 0;
  background: none;
  cursor: inherit;
}

.map-label {
  position: absolute;
  translate: -50% -50%;
  color: var(--map-label);
  font-weight: 500;
  white-space: nowrap;
  paint-order: stroke;
  -webkit-text-stroke: 3px var(--map-label-halo);
}

/* As on a native map, a name is part of the picture and not of the page's text. */
.map-label::before {
  content: attr(data-name);
}

.map-label-city {
  color: var(--map-strong-label);
  font-weight: 600;
  letter-spacing: 0.2px;
}
