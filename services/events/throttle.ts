export interface Throttle {
  requestCall(): void;
  cancelPendingCall(): void;
}

/** Runs `task` at once, then at most once per interval. The last request is never dropped. */
export function createThrottle(task: () => void, intervalMs: number): Throttle {
  let timer: ReturnType<typeof setTimeout> | undefined;
  let isPending = false;

  function cancelPendingCall(): void {
    clearTimeout(timer);
    timer = undefined;
    isPending = false;
  }

  function runTask(): void {
    isPending = false;
    timer = setTimeout(
      () => (isPending ? runTask() : cancelPendingCall()),
      intervalMs,
    );
    task();
  }

  return {
    cancelPendingCall,
    requestCall() {
      isPending = true;
      if (timer === undefined) {
        runTask();
      }
    },
  };
}
