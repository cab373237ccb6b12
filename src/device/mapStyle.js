import { colors } from '../theme';

const IS_INDIAN_WORLDVIEW = ['any', ['==', ['get', 'worldview'], 'all'], ['in', 'IN', ['get', 'worldview']]];

/** A style over Mapbox Streets tiles in the theme's colours, with borders as India shows them and no place names. */
export const MAP_STYLE = JSON.stringify({
  version: 8,
  sources: { streets: { type: 'vector', url: 'mapbox://mapbox.mapbox-streets-v8' } },
  layers: [
    { id: 'land', type: 'background', paint: { 'background-color': colors.mapLand } },
    {
      id: 'water',
      type: 'fill',
      source: 'streets',
      'source-layer': 'water',
      paint: { 'fill-color': colors.mapWater },
    },
    {
      id: 'roads',
      type: 'line',
      source: 'streets',
      'source-layer': 'road',
      filter: ['match', ['get', 'class'], ['motorway', 'trunk', 'primary', 'secondary'], true, false],
      paint: {
        'line-color': colors.surface,
        'line-width': ['interpolate', ['linear'], ['zoom'], 5, 1, 14, 5],
      },
    },
    {
      id: 'borders',
      type: 'line',
      source: 'streets',
      'source-layer': 'admin',
      filter: [
        'all',
        IS_INDIAN_WORLDVIEW,
        ['<=', ['get', 'admin_level'], 1],
        ['==', ['get', 'maritime'], 'false'],
      ],
      paint: {
        'line-color': colors.inputBorder,
        'line-width': ['match', ['get', 'admin_level'], 0, 1.5, 0.6],
      },
    },
  ],
});
