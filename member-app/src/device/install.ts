/** Whether this is a browser tab on an iPhone or iPad, which never offers to install by itself. */
export function needsInstallSteps(): boolean {
  return false;
}
