import { readAreas } from './areas';
import { writeBaseMap } from './basemap';
import { installInputs } from './inputs';
import { placeLabels } from './labels';
import { writePlaceTable } from './place-table';
import { buildPostcodes } from './postcodes';
import { buildTowns } from './towns';

installInputs();
const municipalities = readAreas('gemeinden');
const towns = await buildTowns(municipalities);
const postcodes = buildPostcodes(towns);
writePlaceTable(towns.all, postcodes);
console.log(`server/data: ${postcodes.length} postcodes, ${towns.all.length} towns`);
const bytes = await writeBaseMap(municipalities, placeLabels(towns.all, postcodes));
console.log(`mobile/public/basemap: ${(bytes / 1e6).toFixed(1)} MB`);
