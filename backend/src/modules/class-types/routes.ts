import { addClassType, editClassType, listClassTypes } from '@fitness/contract';
import { withActive } from '../../lib/records';
import type { Module } from '../../server/context';
import { addVersioned, editVersioned, versionedLog } from '../../server/versioned';

export const classTypes: Module = {
  routes(routes) {
    routes.add(listClassTypes, async ({ db }) => {
      const rows = await db.selectFrom('classTypes').selectAll().execute();
      return {
        classTypes: rows.map(withActive).sort((a, b) => a.name.localeCompare(b.name, 'en-IE')),
      };
    });

    routes.staffWrite(addClassType, async (write) => {
      const classType = withActive(await addVersioned(write, 'classTypes', write.body));
      return {
        response: { classType },
        log: versionedLog('a class type', '/class-types', classType),
      };
    });

    routes.staffWrite(editClassType, async (write) => {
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
