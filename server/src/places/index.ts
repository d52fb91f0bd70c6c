export { containsWords, foldedWords, holding } from './contains-words';
export { encodeGeohash, geohashCell, halves, WORLD, type Box } from './geohash';
export { locateAddress, type Located } from './locate';
export { foldText } from './names';
export { GERMANY, KM_PER_DEGREE, postcodeAreasWithin, requirePostcode, resolveCentre } from './postcodes';
export { findPostcode, listPostcodes, listTowns, type Town } from './table';
