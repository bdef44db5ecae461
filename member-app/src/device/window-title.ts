/** Only a browser's window has a title. */
export function setWindowTitle(_title: string): void {}
