export function PendingCardReveals(): null {
  return null;
}
