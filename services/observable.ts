import type {Unsubscribe} from './adapters';

export interface Emitter<Event> {
  emit(event: Event): void;
  subscribe(listener: (event: Event) => void): Unsubscribe;
}

/** A value whose listeners are called on every later change. */
export interface Observable<Value> {
  getValue(): Value;
  subscribe(listener: (value: Value) => void): Unsubscribe;
}

export interface MutableObservable<Value> extends Observable<Value> {
  setValue(value: Value): void;
}

export function createEmitter<Event>(): Emitter<Event> {
  const listeners = new Set<(event: Event) => void>();
  return {
    emit: event => [...listeners].forEach(listener => listener(event)),
    subscribe(listener) {
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
      };
    },
  };
}

export function createObservable<Value>(
  initialValue: Value,
): MutableObservable<Value> {
  const {emit, subscribe} = createEmitter<Value>();
  let currentValue = initialValue;
  return {
    subscribe,
    getValue: () => currentValue,
    setValue(value) {
      if (value !== currentValue) {
        currentValue = value;
        emit(value);
      }
    },
  };
}

/** Calls `listener` only when the selected part of the value changes. */
export function subscribeToSelection<Value>(
  observable: Observable<Value>,
  select: (value: Value) => unknown,
  listener: () => void,
): Unsubscribe {
  let selection = select(observable.getValue());
  return observable.subscribe(value => {
    if (select(value) !== selection) {
      selection = select(value);
      listener();
    }
  });
}
