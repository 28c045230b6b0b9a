import { opensProperty } from '../../../rules/jobs.js';
import { byFields } from '../../../rules/order.js';
import { pictureName } from '../api/pictures.js';

function housePhotosOf(companies, now) {
  const visits = companies.flatMap(({ jobs, properties }) =>
    jobs.rows
      .filter((job) => opensProperty(job, now))
      .map(({ start, propertyId }) => ({ start, property: properties.byId.get(propertyId) })),
  );
  return visits.sort(byFields('start')).flatMap(({ property }) => property?.housePhotoUrls ?? []);
}

/**
 * The pictures that she needs with no signal, most needed first, as `{url, size}` by name: thumbnails
 * of the houses that she is going to, of the catalogue and of the logos, then the houses in full.
 */
export function wantedPictures({ lists, memberships = [] }, now) {
  const companies = Object.values(lists);
  const houses = housePhotosOf(companies, now);
  const items = companies.flatMap(({ catalog }) => catalog.rows.map(({ imageUrl }) => imageUrl));
  const logos = memberships.map(({ logoUrl }) => logoUrl);
  const inSize = (size, urls) =>
    urls.filter(Boolean).map((url) => [pictureName(url, size), { url, size }]);
  return new Map([...inSize('thumb', [...houses, ...items, ...logos]), ...inSize('full', houses)]);
}
