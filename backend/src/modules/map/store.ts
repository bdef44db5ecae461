import { promisify } from 'node:util';
import { gunzip, gzip } from 'node:zlib';
import {
  type Centre,
  type CentreMap,
  type Coordinates,
  type MapStatus,
  mapImagePath,
} from '@fitness/contract';
import { positionOnMap } from '@fitness/map';
import { toInstant } from '@fitness/time';
import type { Reader, Transaction } from '../../db/tables';
import { sha256 } from '../../lib/secrets';
import type { CentrePlace, ServedMap } from '../../map/served-map';
import { loadCentre } from '../centre/queries';

/** The table holds one row, because a server has one centre. */
const MAP_ID = 1;

interface MapFile {
  id: string;
  content: Buffer;
}

/** The `drawing` column. */
interface Drawing extends Omit<CentreMap, 'imageUrl'> {
  /** Where its walks end. */
  entrance: Coordinates;
  notes: string[];
}

function fileOf(content: Uint8Array, extension: string): MapFile {
  return { id: `${sha256(content).slice(0, 32)}.${extension}`, content: Buffer.from(content) };
}

/** What a drawing depends on, besides the export. */
export function placeOf({ name, lat, lng }: Centre): CentrePlace {
  return { name, lat, lng };
}

export async function compressExport(file: Buffer): Promise<MapFile> {
  return fileOf(await promisify(gzip)(file), 'osm.gz');
}

export async function loadFile(db: Reader, id: string): Promise<Buffer | undefined> {
  const query = db.selectFrom('mapFiles').select('content').where('id', '=', id);
  return (await query.executeTakeFirst())?.content;
}

export async function loadExport(db: Reader, id: string): Promise<Buffer | undefined> {
  const content = await loadFile(db, id);
  return content && promisify(gunzip)(content);
}

async function addFiles(trx: Transaction, files: MapFile[]): Promise<void> {
  await trx
    .insertInto('mapFiles')
    .values(files)
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

/** Replaces the export, and leaves it to be drawn. The walks that staff hid stay hidden. */
export async function storeExport(trx: Transaction, file: MapFile, now: number): Promise<void> {
  const row = { exportId: file.id, uploadedAt: toInstant(now), drawnFor: null };
  await addFiles(trx, [file]);
  await trx
    .insertInto('map')
    .values({ id: MAP_ID, ...row })
    .onConflict((conflict) => conflict.column('id').doUpdateSet(row))
    .execute();
}

/** Stores the outcome of drawing an export, unless another export has replaced it meanwhile. */
export async function storeDrawing(
  trx: Transaction,
  exportId: string,
  place: CentrePlace,
  outcome: ServedMap | { problem: string },
): Promise<void> {
  const update = trx
    .updateTable('map')
    .where('exportId', '=', exportId)
    .set({ drawnFor: JSON.stringify(place) });
  if ('problem' in outcome) {
    await update.set(outcome).execute();
    return;
  }
  const pictures: MapFile[] = [];
  const keep = (png: Uint8Array): string => {
    const file = fileOf(png, 'png');
    pictures.push(file);
    return file.id;
  };
  const drawing: Drawing = {
    ...outcome,
    levels: outcome.levels.map((each) => ({
      ...each,
      light: keep(each.light),
      dark: keep(each.dark),
    })),
    entrance: { lat: place.lat, lng: place.lng },
  };
  const { numUpdatedRows } = await update
    .set({ problem: null, drawing: JSON.stringify(drawing) })
    .executeTakeFirst();
  if (numUpdatedRows === 0n) return;
  await addFiles(trx, pictures);
  await trx
    .deleteFrom('mapFiles')
    .where('id', 'not in', [exportId, ...pictures.map(({ id }) => id)])
    .execute();
}

/** Sets whether a walk is hidden, and gives its name. Gives nothing if there is no such walk. */
export async function hideWalk(
  trx: Transaction,
  id: string,
  hidden: boolean,
): Promise<string | undefined> {
  const row = await trx.selectFrom('map').select(['drawing', 'hiddenWalks']).executeTakeFirst();
  const drawing: Drawing | null = JSON.parse(row?.drawing ?? 'null');
  const walk = drawing?.walks.find((each) => each.id === id);
  if (!row || !walk) return undefined;
  const others = (JSON.parse(row.hiddenWalks) as string[]).filter((each) => each !== id);
  const hiddenWalks = JSON.stringify(hidden ? [...others, id] : others);
  await trx.updateTable('map').set({ hiddenWalks }).execute();
  return walk.name;
}

/** Until a moved entrance is drawn there are no walks, and no map if the entrance is off it. */
export async function loadMapStatus(db: Reader, publicUrl: string): Promise<MapStatus> {
  const row = await db.selectFrom('map').selectAll().executeTakeFirst();
  const centre = row && (await loadCentre(db));
  const redrawing = !!row && !!centre && row.drawnFor !== JSON.stringify(placeOf(centre));
  const status: MapStatus = {
    map: null,
    hiddenWalks: [],
    uploadedAt: row?.uploadedAt ?? null,
    redrawing,
    problem: redrawing ? null : (row?.problem ?? null),
    notes: [],
  };
  if (!row?.drawing || !centre) return status;

  const { entrance, notes, ...map }: Drawing = JSON.parse(row.drawing);
  if (!positionOnMap(map.bounds, centre)) return status;
  const moved = entrance.lat !== centre.lat || entrance.lng !== centre.lng;
  const walks = moved ? [] : map.walks;
  const hidden: string[] = JSON.parse(row.hiddenWalks);
  return {
    ...status,
    map: {
      ...map,
      imageUrl: `${publicUrl}/api${mapImagePath(map.levels.at(-1)?.light ?? '')}`,
      walks: walks.filter(({ id }) => !hidden.includes(id)),
    },
    hiddenWalks: walks.filter(({ id }) => hidden.includes(id)),
    notes: moved ? [] : notes,
  };
}
