// npm runs this before it packs, and when it installs from a git address. pnpm runs it after each
// install, and the build begins with one, so there it must do nothing.
import { execSync } from 'node:child_process';

if (!process.env.npm_config_user_agent?.startsWith('pnpm/')) {
  // The build reports on stderr, since `npm pack` answers on stdout.
  execSync('npm run build', { stdio: ['ignore', 2, 2] });
}
