import type * as native from './install';

export const needsInstallSteps: typeof native.needsInstallSteps = () => {
  // An iPad says that it is a Mac.
  const isIos = /iPhone|iPad|Macintosh/.test(navigator.userAgent) && navigator.maxTouchPoints > 0;
  const { standalone } = navigator as { standalone?: boolean };
  return isIos && !standalone;
};
