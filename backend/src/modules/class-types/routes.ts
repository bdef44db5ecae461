import { addClassType, editClassType, invalid, listClassTypes } from '@fitness/contract';
import type { Reader } from '../../db/tables';
import { fold } from '../../lib/fold';
import { withActive } from '../../lib/records';
import type { Module } from '../../server/module';
import { addVersioned, editVersioned, versionedLog } from '../../server/versioned';

/** Names that differ only in case or fadas are one name. A type may keep the name that it has. */
async function checkNameFree(db: Reader, name: string, ownId?: string): Promise<void> {
  const rows = await db.selectFrom('classTypes').select(['id', 'name', 'active']).execute();
  const namesakes = rows.filter((row) => fold(row.name) === fold(name));
  const [other] = namesakes;
  if (!other || namesakes.some(({ id }) => id === ownId)) return;
  const advice = other.active ? '' : ', which is withdrawn and can be restored';
  throw invalid({ name: `There is already a class type named ${other.name}${advice}` });
}

export const classTypes: Module = {
  routes(routes) {
    routes.add(listClassTypes, async ({ db }) => {
      const rows = await db.selectFrom('classTypes').selectAll().execute();
      return {
        classTypes: rows.map(withActive).sort((a, b) => a.name.localeCompare(b.name, 'en-IE')),
      };
    });

    routes.staffWrite(addClassType, async (write) => {
      await checkNameFree(write.trx, write.body.name);
      const classType = withActive(await addVersioned(write, 'classTypes', write.body));
      return {
        response: { classType },
        log: versionedLog('a class type', '/class-types', classType),
      };
    });

    routes.staffWrite(editClassType, async (write) => {
      if (write.body.name) await checkNameFree(write.trx, write.body.name, write.params.id);
      const [before, after] = await editVersioned(
        write,
        'classTypes',
        write.params.id,
        () => write.body,
      );
      const classType = withActive(after);
      return {
        response: { classType },
        log: versionedLog('a class type', '/class-types', classType, withActive(before)),
      };
    });
  },
};
