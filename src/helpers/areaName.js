import { OTHER_AREA, STANDARD_AREAS } from '../../rules/properties';

/** A standard area in her language; any other as it was typed. */
export const areaName = (t, area) =>
  [...STANDARD_AREAS, OTHER_AREA].includes(area) ? t(`areas.${area}`) : area;
