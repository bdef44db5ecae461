import { type Coordinates, coordinatePair, fields } from '@fitness/contract';
import { mapWidthMetres } from '@fitness/map';
import { Command, InvalidArgumentError } from 'commander';
import type { z } from 'zod';

interface MapOptions {
  at: Coordinates;
  name?: string;
  out?: string;
  width: number;
}

function checked<Value>(schema: z.ZodType<Value>, typed: unknown): Value {
  const result = schema.safeParse(typed);
  if (!result.success) throw new InvalidArgumentError(`${result.error.issues[0]?.message}`);
  return result.data;
}

export const map = new Command('map')
  .description("Draw the app's map from an OpenStreetMap export")
  .argument('<FILE.osm>', 'an XML export of the area around the centre')
  .requiredOption('--at <LAT,LNG>', 'the main entrance', (typed) => checked(coordinatePair, typed))
  .option('--name <NAME>', "the centre's name (default: what the export calls it)", (typed) =>
    checked(fields.line(120), typed),
  )
  .option('--out <DIR>', "where to write map.png and map.json (default: the checkout's app)")
  .option(
    '--width <METRES>',
    'the ground that the map shows from side to side',
    (typed) => checked(fields.integer(200, 1500), Number(typed)),
    450,
  )
  .action(async (file: string, { at, name, out, width }: MapOptions) => {
    const { readExport } = await import('../map/osm/read-file');
    const { appMapFolder, saveMap } = await import('../map/save-map');
    const folder = out ?? appMapFolder(process.cwd());
    const osm = await readExport(file);
    const { makeBundledMap } = await import('../map/bundled-map');
    const rendered = makeBundledMap(osm, at, width, name);
    await saveMap(rendered, folder);

    const { details, png, notes } = rendered;
    const size = `${details.width} × ${details.height} px, ${Math.round(png.length / 1000)} KB`;
    const across = `${Math.round(mapWidthMetres(details.bounds))} m across`;
    const wrote = `Wrote map.png (${size}, ${across}) and map.json to ${folder}`;
    console.log([wrote, ...notes, 'Rebuild the member app to show it.'].join('\n'));
  });
