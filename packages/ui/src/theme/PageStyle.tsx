/** Only a browser has a page around the app. */
export function PageStyle(): null {
  return null;
}
