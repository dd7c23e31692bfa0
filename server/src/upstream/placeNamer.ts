import { object, string } from 'yup';
import type { PlaceReply, PlaceRequest } from '@/domain/remote/endpoints';
import { Failure } from '../http/failure';
import type { Upstream } from './upstream';

/** Smallest first. The nearest object is often a house or a bench, which has no name. */
const ADDRESS_PARTS = [
  'road',
  'neighbourhood',
  'quarter',
  'suburb',
  'hamlet',
  'village',
  'town',
  'city',
  'county',
  'state',
  'country',
];

const label = string().trim().nullable();
const nearestObject = object({
  name: label,
  address: object(Object.fromEntries(ADDRESS_PARTS.map((part) => [part, label]))),
});

/** Asks Nominatim's /reverse. */
export function placeNamer(geocoderUrl: string): Upstream<PlaceRequest, PlaceReply> {
  return async ({ lat, lng }, { language, signal }) => {
    const url = new URL(geocoderUrl);
    url.pathname = url.pathname.replace(/\/*$/, '/reverse');
    url.searchParams.set('format', 'jsonv2');
    url.searchParams.set('lat', lat.toFixed(5));
    url.searchParams.set('lon', lng.toFixed(5));
    url.searchParams.set('accept-language', language);

    const response = await fetch(url, { signal, headers: { 'User-Agent': 'afterfork-server' } });
    const body = await response.text();
    if (!response.ok) throw new Failure(502, `The geocoder answered ${response.status}`);

    // Where it finds nothing, Nominatim answers 200 with only an `error` field.
    const found = nearestObject.validateSync(JSON.parse(body));
    const name = [found.name, ...ADDRESS_PARTS.map((part) => found.address[part])].find(Boolean);
    if (!name) throw new Failure(502, 'The geocoder has no name for this position');
    return { name };
  };
}
