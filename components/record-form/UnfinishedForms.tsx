export function UnfinishedForms(): null {
  return null;
}
