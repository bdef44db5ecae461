// A service worker that keeps the app's one page, so that the web app opens offline too. The page's
// script, fonts and pictures never change under their names, so the browser's own cache holds them.
const PAGE = '/';
const NOT_THE_APP = /^\/(api|staff|\.well-known)(\/|$)/;

const keep = async (answer) => (await caches.open(PAGE)).put(PAGE, answer);

async function latestPage() {
  const answer = await fetch(PAGE);
  if (!answer.ok || answer.redirected) throw new Error(`The page answered ${answer.status}`);
  await keep(answer.clone());
  return answer;
}

addEventListener('install', (event) => event.waitUntil(latestPage().then(() => skipWaiting())));

addEventListener('fetch', (event) => {
  const { mode, method, url } = event.request;
  if (mode !== 'navigate' || method !== 'GET' || NOT_THE_APP.test(new URL(url).pathname)) return;
  event.respondWith(latestPage().catch(() => caches.match(PAGE)));
});
