import { createField, createMonospaceField } from './fields.js';
import { parseUri } from './uriParts.js';

const COORDINATES = /^\s*([+-]?\d{1,3}(?:\.\d+)?), ?([+-]?\d{1,3}(?:\.\d+)?)(?:[,;][\w=;.-]*)?$/;

export function readLocation(text) {
  if (!/^geo:/i.test(text)) return null;
  const { path, getValue } = parseUri(text);
  const [, latitude, longitude] = COORDINATES.exec(path) ?? [];
  if (!latitude) return null;

  const place = getValue('q').replace(/\+/g, ' ');
  // "0,0" is the convention for a search with no position.
  const isSearch = place && Number(latitude) === 0 && Number(longitude) === 0;
  const coordinates = isSearch ? '' : `${latitude}, ${longitude}`;
  const query = place && `?q=${encodeURIComponent(place)}`;
  return {
    kind: 'location',
    title: place || coordinates,
    fields: [createField('place', place), createMonospaceField('coordinates', coordinates)],
    linkableText: place.includes('://') ? place : '',
    openTarget: { app: 'maps', url: `geo:${latitude},${longitude}${query}` },
  };
}
