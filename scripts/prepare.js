// npm runs this before it packs, and when it installs from a git address. pnpm runs it after each
// install, and the build begins with one, so there it must do nothing.
import { execSync } from 'node:child_process';

const { npm_config_user_agent: agent, npm_config_ignore_scripts: ignoreScripts } = process.env;

// npm 10 runs this even under `--ignore-scripts`.
if (!agent?.startsWith('pnpm/') && ignoreScripts !== 'true') {
  // The build reports on stderr, since `npm pack` answers on stdout.
  execSync('npm run build', { stdio: ['ignore', 2, 2] });
}
