import { LOCALES } from '../../rules/accounts';
import { OTHER_AREA, STANDARD_AREAS } from '../../rules/properties';

const NAMED_AREAS = [...STANDARD_AREAS, OTHER_AREA];

const folded = (text) =>
  text.normalize('NFD').replace(/\p{M}/gu, '').replace(/\s+/g, ' ').toLowerCase();

/** A standard area in her language; any other as it was typed. */
export const areaName = (t, area) => (NAMED_AREAS.includes(area) ? t(`areas.${area}`) : area);

/**
 * The tags that she can give a photo: the standard areas, the property's own, then Other. A property's
 * area that is a standard one in either language, whatever its case or accents, is not offered twice.
 */
export function areaChoices(t, propertyAreas = []) {
  const taken = new Set(
    NAMED_AREAS.flatMap((area) => LOCALES.map((lng) => folded(t(`areas.${area}`, { lng })))),
  );
  const own = propertyAreas.filter((area) => !taken.has(folded(area)) && taken.add(folded(area)));
  return [...STANDARD_AREAS, ...own, OTHER_AREA];
}
