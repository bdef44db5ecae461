// Runs the demo server and both apps from source. Each reloads when a file of its own changes.
import concurrently from 'concurrently';

const { PORT = '8080', MEMBER_PORT = '8081', STAFF_PORT = '8082' } = process.env;
const memberApp = `http://localhost:${MEMBER_PORT}`;

const expo = (name: string, cwd: string, port: string) => ({
  name,
  cwd,
  command: `expo start --port ${port}`,
  env: { DEV_SERVER_URL: `http://127.0.0.1:${PORT}`, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
});

console.log(`Member app     ${memberApp}/
Staff console  http://localhost:${STAFF_PORT}/
Open these two. From source, the server below has only the API.`);
const { result } = concurrently(
  [
    {
      name: 'server',
      command: 'tsx watch --clear-screen=false backend/src/cli/main.ts demo',
      env: { PORT, PUBLIC_URL: memberApp },
    },
    expo('member', 'member-app', MEMBER_PORT),
    expo('staff', 'staff-console', STAFF_PORT),
  ],
  { killOthersOn: ['failure', 'success'], padPrefix: true },
);
await result.catch(() => {
  process.exitCode = 1;
});
