import { appName } from '@/lib/settings';

export function setWindowTitle(title: string): void {
  document.title = `${title} · ${appName}`;
}
