export function VerificationQueueLink(): null {
  return null;
}
