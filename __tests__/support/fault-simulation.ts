import type {EntryForm} from '../../models/form-types';
import {ignoreError} from '../../services/async-tasks';
import {selectSessionStatus} from '../../store/selectors';
import {DEFAULT_LOGIN} from './fake-adapters';
import {LOGINS} from './fault-schedule';
import type {RequestOutcome, Step} from './fault-schedule';
import {buildRecordForm, buildSurveyForm, changeValues} from './fixtures';
import {SyncModel} from './sync-model';
import type {ActionOutcome} from './sync-model';
import {flushPromises} from './test-app';
import type {TestApp} from './test-app';

// Longer than the longest request delay followed by the longest backoff.
const DRAIN_DURATION_MS = 2 * 3_600_000;
const SAVE_ROUTE = /^(POST|PUT) \/(records|surveys)/;

function waitForDelay(delayMs = 0) {
  return delayMs > 0
    ? new Promise(resolve => setTimeout(resolve, delayMs))
    : undefined;
}

/** Runs a schedule against the real services, as both the user and the environment. Needs fake timers. */
export class FaultSimulation {
  private readonly models: Map<string, SyncModel>;
  private login = DEFAULT_LOGIN;
  private requestOutcomes: RequestOutcome[] = [];
  private writeFailures: boolean[] = [];
  private writeDelaysMs: number[] = [];
  private responseDelaysMs: number[] = [];
  private responseLossCount = 0;
  private submissionCount = 0;

  constructor(private readonly app: TestApp) {
    this.models = new Map(
      LOGINS.map(login => [
        login,
        new SyncModel(app.server.getAccount(login).logbook),
      ]),
    );
    app.adapters.storage.shouldFailWrite = () =>
      this.writeFailures.shift() ?? false;
    app.adapters.storage.waitAfterWrite = () =>
      waitForDelay(this.writeDelaysMs.shift());
    app.network.waitBeforeResponse = () =>
      waitForDelay(this.responseDelaysMs.shift());
    app.network.interceptor = async ({route}) => {
      if (this.responseLossCount > 0 && SAVE_ROUTE.test(route)) {
        this.responseLossCount -= 1;
        return 'lost_response';
      }
      const outcome = this.requestOutcomes.shift();
      await waitForDelay(outcome?.delayMs);
      return outcome?.fault;
    };
  }

  private get model() {
    return this.models.get(this.login)!;
  }

  private get isSignedIn() {
    return (
      !this.app.process.isKilled &&
      selectSessionStatus(this.app.state) === 'signed_in'
    );
  }

  async runStep(step: Step) {
    await this.applyStep(step);
    await this.resumeSession();
  }

  /** Reopens the app and signs in again where needed, as the user would. */
  private async resumeSession() {
    await flushPromises();
    if (this.app.process.isKilled) {
      await this.app.restart();
    }
    if (!this.isSignedIn) {
      expect(this.app.getItems()).toEqual([]);
      await this.attemptAction(this.app.signIn(this.login));
    }
    this.model.checkVisibleItems(this.app.getItems());
  }

  /** Ends all faults. The current account must recover without a restart. */
  async drainAndCheck() {
    this.requestOutcomes = [];
    this.responseLossCount = 0;
    this.writeFailures = [];
    this.writeDelaysMs = [];
    this.responseDelaysMs = [];
    this.app.process.cancelKill();
    await this.runStep({type: 'setOnline', isOnline: true});
    await this.checkCurrentAccount();
    await this.switchAccount(LOGINS.find(login => login !== this.login)!);
    await this.checkCurrentAccount();
  }

  private async checkCurrentAccount() {
    await this.runStep({type: 'advanceTime', durationMs: DRAIN_DURATION_MS});
    // A resubmitted draft can meet a conflict, and "Send mine" a second one.
    for (let roundIndex = 0; roundIndex < 3; roundIndex += 1) {
      await this.runStep({type: 'resolveProblems'});
    }
    expect(this.app.getItems().filter(item => item.badge === 'queued')).toEqual(
      [],
    );
    await this.runStep({type: 'synchronize'});
    this.model.checkFinalState(this.app.getItems());
  }

  private applyStep(step: Step) {
    switch (step.type) {
      case 'submitRecord':
        return this.submitForm(buildRecordForm(), step.photoCount);
      case 'submitSurvey':
        return this.submitForm(buildSurveyForm(), 0);
      case 'edit':
        return this.editEntry(step.entryIndex, step.photoCount);
      case 'delete':
        return this.deleteEntry(step.entryIndex);
      case 'resolveProblems':
        return this.resolveProblems();
      case 'changeOnServer':
      case 'deleteOnServer':
        return this.changeServerEntry(
          step.entryIndex,
          step.type === 'deleteOnServer',
        );
      case 'purgeUnclaimedPhotos':
        return this.model.serverLogbook.purgeUnclaimedPhotos();
      case 'switchAccount':
        return this.switchAccount(step.login);
      case 'expireTokens':
        this.app.server.accessTokens.clear();
        return (
          step.includesRefreshTokens && this.app.server.refreshTokens.clear()
        );
      case 'setOnline':
        return this.app.setOnline(step.isOnline);
      case 'loseSaveResponses':
        return (this.responseLossCount += step.responseCount);
      case 'injectRequestFaults':
        return this.requestOutcomes.push(...step.outcomes);
      case 'failWrites':
        return this.writeFailures.push(...step.failures);
      case 'delayWrites':
        return this.writeDelaysMs.push(...step.delaysMs);
      case 'delayResponses':
        return this.responseDelaysMs.push(...step.delaysMs);
      case 'killDuringLaunch':
        void this.app.restart();
        return this.app.process.killAfterCalls(step.callCount);
      case 'killAfterCalls':
        return this.app.process.killAfterCalls(step.callCount);
      case 'advanceTime':
        return jest.advanceTimersByTimeAsync(step.durationMs);
      case 'synchronize':
        return this.app.synchronize();
    }
  }

  private async attemptAction(
    action: Promise<unknown>,
  ): Promise<ActionOutcome> {
    let outcome: ActionOutcome | undefined;
    action.then(
      () => (outcome = 'succeeded'),
      () => (outcome = 'failed'),
    );
    await flushPromises();
    // Helpers of TestApp end with a flush of their own.
    await flushPromises();
    while (outcome === undefined && !this.app.process.isKilled) {
      await jest.advanceTimersByTimeAsync(10_000);
    }
    return outcome ?? 'interrupted';
  }

  private async submitForm(initialForm: EntryForm, photoCount: number) {
    this.submissionCount += 1;
    let form = changeValues(initialForm, {
      notes: `Submission ${this.submissionCount}`,
    });
    if (this.isSignedIn && form.kind === 'record') {
      await this.attemptAction(
        this.app
          .takePhotos(form, photoCount)
          .then(result => (form = result), ignoreError),
      );
    }
    if (this.isSignedIn) {
      this.model.recordSubmission(
        form,
        await this.attemptAction(this.app.services.forms.submitForm(form)),
      );
    }
  }

  private async editEntry(entryIndex: number, photoCount: number) {
    const id = this.model.selectEntry(entryIndex)?.id ?? '';
    const {forms, records} = this.app.services;
    if (this.app.getItem(id)?.canReturnToDraft) {
      await this.attemptAction(records.returnToDraft(id));
    }
    const form = this.app.getItem(id)?.canEdit && forms.openForm(id);
    if (form) {
      await this.submitForm(form, photoCount);
    }
  }

  /** Retries flagged photos, chooses "Send mine", and submits what was returned to draft. */
  private async resolveProblems() {
    const {forms, records} = this.app.services;
    for (const {id} of this.app.getItems()) {
      const item = this.app.getItem(id);
      const form = item?.badge === 'draft' && forms.openForm(id);
      if (item?.conflict) {
        await this.attemptAction(records.sendMyChanges(id));
      } else if (form) {
        await this.submitForm(form, 0);
      } else if (item?.needsAttention) {
        await this.attemptAction(records.retryEntry(id));
      }
    }
  }

  private async deleteEntry(entryIndex: number) {
    const entry = this.model.selectEntry(entryIndex);
    if (entry && this.app.getItem(entry.id)) {
      this.model.recordDeletion(
        entry,
        await this.attemptAction(
          this.app.services.records.deleteEntry(entry.id),
        ),
      );
    }
  }

  private changeServerEntry(entryIndex: number, shouldDelete: boolean) {
    const entry = this.model.selectEntry(entryIndex);
    if (!entry || !this.model.findServerEntry(entry.id)) {
      return;
    }
    if (shouldDelete) {
      entry.isDeletedOnServer = true;
      this.model.serverLogbook.deleteEntry(entry.id);
    } else {
      this.model.serverLogbook.changeEntry(entry.id, {accuracyM: 50});
    }
  }

  private async switchAccount(login: string) {
    if (
      (await this.attemptAction(this.app.services.auth.signOut())) ===
      'succeeded'
    ) {
      this.login = login;
      await this.attemptAction(this.app.signIn(login));
    }
  }
}
