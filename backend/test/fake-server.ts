// The in-memory fake for screen and browser tests: the real server in demo mode, with a clock that
// can be moved and faults that can be forced. It prints its address, and exits when stdin closes.
import { createServer } from 'node:http';
import { buffer, json } from 'node:stream/consumers';
import { errors } from '@fitness/contract';
import { buildServer } from '../src/app';
import { Database, engineFor } from '../src/db/database';
import { sampleCentre, topUpSample } from '../src/demo';
import { addStaffKey } from '../src/modules/staff-keys/keys';
import { startJobs } from '../src/server/jobs';
import { readSettings } from '../src/settings';
import { addMember } from './people';
import { EXPORTED_WEB } from './web-roots';

let server;
let jobs;
let stopJobs;
let skew = 0;
let faults = [];
/** Each lets one held request or answer go on. */
const held = new Set();
const clock = () => Date.now() + skew;

function setClock(instant) {
  skew = instant ? Date.parse(instant) - Date.now() : 0;
}

/** Waits for `ms`, or without it until the faults end. */
function hold(ms) {
  return new Promise((resolve) => (ms === undefined ? held.add(resolve) : setTimeout(resolve, ms)));
}

function endFaults() {
  faults = [];
  for (const release of held) release();
  held.clear();
}

let pushServices;

/** No demo part, and the real senders, each pointed at a stand-in on loopback. */
async function withRealPush(db) {
  const { openPushServices } = await import('./push-services');
  await pushServices?.close();
  pushServices = await openPushServices(db);
  return { integrations: { push: pushServices.senders } };
}

const controls = {
  async reset({ now: instant, sample, realPush }) {
    const [previous, stopPrevious] = [server, stopJobs];
    await stopPrevious?.();
    setClock(instant);
    endFaults();
    const database = await Database.open(engineFor('file::memory:'));
    const fresh = await buildServer({
      database,
      settings: readSettings({ PUBLIC_URL: address(), LOG_LEVEL: 'error' }),
      web: EXPORTED_WEB,
      clock,
      ...(realPush ? await withRealPush(database.db) : await sampleCentre()),
    });
    await fresh.app.ready();
    if (sample) await topUpSample.run(fresh.context);
    server = fresh;
    await previous?.close();
    jobs = server.jobs.filter((job) => job !== topUpSample);
    stopJobs = startJobs(jobs, server.context);
    return { staffKey: await server.context.writer.run((trx, at) => addStaffKey(trx, 'desk', at)) };
  },
  async clock({ now: instant }) {
    setClock(instant);
    for (const job of jobs) await job.run(server.context);
    return {};
  },
  instructors: async ({ name }) => ({
    key: await server.context.writer.run((trx, at) => addStaffKey(trx, name, at, 'instructor')),
  }),
  members: (options) => server.context.writer.run((trx, at) => addMember(trx, at, options)),
  subscribe: async ({ serverKey }) => ({ token: pushServices.web.subscribe(serverKey) }),
  payloads: async ({ platform }) => pushServices[platform].payloads,
  async faults(fault) {
    faults.push({ times: Infinity, ...fault });
    return {};
  },
  async mend() {
    endFaults();
    return {};
  },
};

function answer(response, status, body) {
  response.writeHead(status, { 'content-type': 'application/json' }).end(JSON.stringify(body));
}

function refuse(response, code) {
  answer(response, errors[code][0], { code, message: errors[code][1] });
}

/** Never answers. It says so in two ways, so that Node and a browser can each time out at once. */
function stall(response) {
  response.writeProcessing();
  response.writeHead(200, { 'content-type': 'application/json', 'x-stalled': 'true' }).write(' ');
}

async function receive(request) {
  const { method, url, headers } = request;
  return { method, url, headers, payload: await buffer(request) };
}

/** Has the real server handle a request, and keeps its answer back. */
const handle = async (request) => server.app.inject(await receive(request));

function relay(response, { statusCode, headers: { date: _, ...headers }, rawPayload }) {
  response.writeHead(statusCode, headers).end(rawPayload);
}

const effects = {
  401: (_request, response) => refuse(response, 'unauthorized'),
  409: (_request, response, { code = 'session_full' }) => refuse(response, code),
  500: (_request, response) => refuse(response, 'internal'),
  timeout: (_request, response) => stall(response),
  offline: (request) => request.socket.destroy(),
  'lost-answer': async (request, response) => {
    await handle(request);
    stall(response);
  },
  // The body is read first, so that the request still arrives if its sender has gone by then.
  delay: async (request, response, { ms }) => {
    const [received] = await Promise.all([receive(request), hold(ms)]);
    relay(response, await server.app.inject(received));
  },
  'late-answer': async (request, response, { ms }) => {
    const [answered] = await Promise.all([handle(request), hold(ms)]);
    relay(response, answered);
  },
};

const listener = createServer(async (request, response) => {
  response.setHeader('date', new Date(clock()).toUTCString());
  const control = controls[/^\/fake\/(\w+)$/.exec(request.url)?.[1]];
  if (control) {
    return control(await json(request)).then(
      (result) => answer(response, 200, result),
      (error) => answer(response, 500, { message: error.stack }),
    );
  }
  const fault = faults.find(
    ({ method = request.method, path, times }) =>
      times > 0 && method === request.method && request.url.startsWith(path),
  );
  if (!fault) return server.app.routing(request, response);
  fault.times -= 1;
  try {
    await effects[fault.fault](request, response, fault);
  } catch {
    // The sender went before its body came, or the test ended.
    response.destroy();
  }
});
listener.keepAliveTimeout = 120_000;

const address = () => `http://127.0.0.1:${listener.address().port}`;

listener.listen(Number(process.env.PORT ?? 0), '127.0.0.1', async () => {
  await controls.reset({ sample: !process.argv.includes('--empty') });
  console.log(address());
});
process.stdin
  .on('close', async () => {
    await pushServices?.close();
    process.exit();
  })
  .resume();
