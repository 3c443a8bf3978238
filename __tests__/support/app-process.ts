import type {DeviceAdapters} from '../../services/adapters';

const ADAPTERS_WITH_SIDE_EFFECTS = [
  'files',
  'keychain',
  'network',
  'storage',
  'upload',
] as const;

/** One run of the app. After it is killed, its adapter calls neither take effect nor settle. */
export class AppProcess {
  readonly adapters: DeviceAdapters;
  private remainingCallCount = Infinity;

  constructor(adapters: DeviceAdapters) {
    this.adapters = {
      ...adapters,
      ...Object.fromEntries(
        ADAPTERS_WITH_SIDE_EFFECTS.map(name => [
          name,
          this.wrapAdapter(adapters[name]),
        ]),
      ),
    };
  }

  get isKilled() {
    return this.remainingCallCount <= 0;
  }

  /** The last of the `callCount` calls takes effect, but the app never sees its result. */
  killAfterCalls(callCount: number) {
    this.remainingCallCount = Math.min(this.remainingCallCount, callCount);
  }

  cancelKill() {
    if (!this.isKilled) {
      this.remainingCallCount = Infinity;
    }
  }

  private wrapAdapter(adapter: object) {
    return new Proxy(adapter, {
      get: (target, methodName) => {
        const method = Reflect.get(target, methodName).bind(target);
        return methodName === 'openSocket'
          ? method
          : (...args: unknown[]) => this.runCall(() => method(...args));
      },
    });
  }

  private runCall(call: () => Promise<unknown>) {
    const suspendIfKilled = () =>
      this.isKilled ? new Promise(() => {}) : undefined;
    if (this.isKilled) {
      return suspendIfKilled();
    }
    this.remainingCallCount -= 1;
    return call().finally(suspendIfKilled);
  }
}
