import { setFlagsFromString } from 'node:v8';
import { runInNewContext } from 'node:vm';

/** Node has no other way to ask for this from inside a running program. */
export function collectGarbage(): void {
  setFlagsFromString('--expose-gc');
  runInNewContext('gc')();
}
