/* The colour variables are set by services/appearance.web.ts. */
div.leaflet-container {
  font-family: Manrope-Medium, sans-serif;
}
div.leaflet-container .leaflet-bottom {
  bottom: var(--covered, 0);
}
div.leaflet-container .leaflet-control-scale-line,
div.leaflet-container .leaflet-control-attribution {
  text-shadow: none;
  background: var(--card);
  color: var(--quiet);
  font-size: 10px;
}
div.leaflet-container .leaflet-bar {
  border: none;
}
div.leaflet-container div.leaflet-bar a[role='button'] {
  width: 44px;
  height: 44px;
  margin-top: 6px;
  border: none;
  border-radius: 22px;
  outline-offset: 2px;
  box-shadow: 0 0 0 1px rgb(128 128 128 / 30%);
  background: var(--card);
  color: var(--quiet);
  line-height: 42px;
}
/* Fingers pinch. */
@media (pointer: coarse) {
  div.leaflet-container .leaflet-control-zoom {
    display: none;
  }
}
