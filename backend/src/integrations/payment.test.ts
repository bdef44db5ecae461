import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { expect, onTestFinished, test, vi } from 'vitest';
import { loadGateway } from './payment';

function load(source) {
  const folder = mkdtempSync(join(tmpdir(), 'fitness-gateway-'));
  onTestFinished(() => rmSync(folder, { recursive: true }));
  writeFileSync(join(folder, 'gateway.mjs'), source);
  return loadGateway(join(folder, 'gateway.mjs'));
}

const ECHO = 'export default { charge: (result) => result, lookUp: (result) => result }';

test('a module that is missing or incomplete is refused, naming the setting', async () => {
  await expect(loadGateway('nowhere.mjs')).rejects.toThrow(
    'PAYMENT_GATEWAY: could not load nowhere.mjs',
  );
  await expect(load('export default { charge() {} }')).rejects.toThrow(
    'needs charge() and lookUp()',
  );
});

test.each([
  undefined,
  { status: 'ok' },
  { status: 'paid' },
  { status: 'pending', url: 'javascript:alert(1)' },
])('the result %j is no outcome', async (result) => {
  const gateway = await load(ECHO);
  await expect(gateway.charge(result)).rejects.toThrow();
  await expect(gateway.lookUp(result)).rejects.toThrow();
});

test('a gateway that never answers is given up on before the app would', async () => {
  const gateway = await load(ECHO);
  vi.useFakeTimers();
  onTestFinished(() => void vi.useRealTimers());
  const charged = gateway.charge(new Promise(() => {}));
  vi.advanceTimersByTime(9000);
  await expect(charged).rejects.toThrow('No response');
});
