import { connectPush } from '../src/integrations/push-senders';
import { connectWebPush } from '../src/integrations/web-push';
import { readSettings } from '../src/settings';
import { fakeApns } from './fake-apns';
import { fakeFcm } from './fake-fcm';
import { fakeWebPush } from './fake-web-push';

/** A stand-in for each push service, and the real senders pointed at them. For use outside Vitest. */
export async function openPushServices(db) {
  const endings = [];
  const options = { onEnd: (end) => endings.push(end) };
  const ios = await fakeApns(options);
  const android = await fakeFcm(options);
  const web = await fakeWebPush(options);
  const settings = readSettings({ ...ios.env, ...android.env, ...web.env });
  return {
    ios,
    android,
    web,
    senders: { ...connectPush(settings, []), ...(await connectWebPush(settings, db, [])) },
    close: () => Promise.all(endings.map((end) => end())),
  };
}
