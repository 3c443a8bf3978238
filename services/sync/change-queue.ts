import {isSendable} from '../../models/entry';
import type {Entry} from '../../models/entry';
import {getRetryDelayMs} from '../../models/sync-transitions';
import {createChangeSender} from './change-sender';
import type {SyncContext} from './sync-context';

/** The attempts for one pending change. Not stored, because a launch overrides the backoff anyway. */
interface Job {
  mutationId: string;
  controller: AbortController;
  failureCount: number;
  /** Null while an attempt is running. */
  retryTimer: ReturnType<typeof setTimeout> | null;
  /** The backoff was overridden while the current attempt was running. */
  shouldRetryImmediately: boolean;
}

export interface ChangeQueue {
  /** Overrides and restarts the backoff, of one entry or of all. */
  retryNow(id?: string): void;
  stop(): void;
}

/** Runs one independent job for every sendable entry. */
export function createChangeQueue(
  context: SyncContext,
  onIdleAfterProgress: () => void,
): ChangeQueue {
  const {entries, publishState} = context;
  const sendNextStep = createChangeSender(context);
  const jobs = new Map<string, Job>();
  let hasMadeProgress = false;

  function publishSendingIds(): void {
    const sendingIds = [...jobs]
      .filter(([, job]) => job.retryTimer === null)
      .map(([id]) => id);
    publishState({sendingIds});
    if (hasMadeProgress && sendingIds.length === 0) {
      hasMadeProgress = false;
      onIdleAfterProgress();
    }
  }

  function scheduleRetry(id: string, job: Job): void {
    job.failureCount = job.shouldRetryImmediately ? 0 : job.failureCount + 1;
    const delayMs = job.shouldRetryImmediately
      ? 0
      : getRetryDelayMs(job.failureCount);
    job.retryTimer = setTimeout(() => {
      void runAttempt(id, job);
      publishSendingIds();
    }, delayMs);
    publishSendingIds();
  }

  // Each step changes the entry; when no step is left, `reconcileJob` aborts the signal.
  async function runAttempt(id: string, job: Job): Promise<void> {
    const {signal} = job.controller;
    clearTimeout(job.retryTimer);
    job.retryTimer = null;
    job.shouldRetryImmediately = false;
    try {
      let entry = entries.getEntry(id);
      while (entry !== null && !signal.aborted) {
        await sendNextStep(entry, signal);
        entry = entries.getEntry(id);
      }
    } catch {
      if (!signal.aborted) {
        scheduleRetry(id, job);
      }
    }
  }

  function removeJob(job: Job, id: string): void {
    clearTimeout(job.retryTimer);
    job.controller.abort();
    jobs.delete(id);
  }

  /** Returns whether a job was started or removed. */
  function reconcileJob(id: string, entry: Entry | null): boolean {
    const mutationId =
      entry && isSendable(entry) ? entry.pendingChange?.mutationId : undefined;
    const existingJob = jobs.get(id);
    if (existingJob?.mutationId === mutationId) {
      return false;
    }
    if (existingJob) {
      removeJob(existingJob, id);
      hasMadeProgress = true;
    }
    if (mutationId !== undefined) {
      const job: Job = {
        mutationId,
        controller: new AbortController(),
        failureCount: 0,
        retryTimer: null,
        shouldRetryImmediately: false,
      };
      jobs.set(id, job);
      void runAttempt(id, job);
    }
    return true;
  }

  const unsubscribe = entries.subscribe(ids => {
    const changedIds = ids.filter(id => reconcileJob(id, entries.getEntry(id)));
    if (changedIds.length > 0) {
      publishSendingIds();
    }
  });

  return {
    retryNow(onlyId) {
      const selectedJobs = [...jobs].filter(
        ([id]) => onlyId === undefined || id === onlyId,
      );
      for (const [id, job] of selectedJobs) {
        job.failureCount = 0;
        if (job.retryTimer === null) {
          job.shouldRetryImmediately = true;
        } else {
          void runAttempt(id, job);
        }
      }
      publishSendingIds();
    },
    stop() {
      unsubscribe();
      jobs.forEach(removeJob);
    },
  };
}
