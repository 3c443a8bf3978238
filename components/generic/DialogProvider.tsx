import {createContext, use, useCallback, useRef, useState} from 'react';
import type {ReactElement, ReactNode} from 'react';
import {StyleSheet} from 'react-native';

import {spacing} from '../../stylesheets';
import {AppText} from './AppText';
import {Button} from './Button';
import type {ButtonVariant} from './Button';
import {Sheet} from './Sheet';

interface DialogOptions<ActionId extends string> {
  title: string;
  message: string;
  actions: {id: ActionId; label: string; variant?: ButtonVariant}[];
}

/** Resolves, after the dialog has closed, to the chosen action or to null if it was dismissed. */
type ShowDialog = <ActionId extends string>(
  options: DialogOptions<ActionId>,
) => Promise<ActionId | null>;

interface DialogRequest extends DialogOptions<string> {
  id: number;
  onResult: (actionIndex: number | null) => void;
}

const DialogContext = createContext<ShowDialog>(() =>
  Promise.reject(new Error('DialogContext has no provider')),
);

export function useDialog(): ShowDialog {
  return use(DialogContext);
}

function Dialog({
  title,
  message,
  actions,
  onResult,
}: DialogRequest): ReactElement {
  const [result, setResult] = useState<{actionIndex: number | null}>();
  const closeDialog = (actionIndex: number | null): void =>
    setResult(firstResult => firstResult ?? {actionIndex});
  return (
    <Sheet
      title={title}
      isVisible={result === undefined}
      onClose={() => closeDialog(null)}
      onHidden={() => onResult(result?.actionIndex ?? null)}>
      <AppText color="muted" style={styles.message}>
        {message}
      </AppText>
      {actions.map((action, index) => (
        <Button
          key={action.id}
          label={action.label}
          variant={action.variant}
          onPress={() => closeDialog(index)}
        />
      ))}
    </Sheet>
  );
}

/** Shows requested dialogs one at a time. */
export function DialogProvider({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  const [requests, setRequests] = useState<DialogRequest[]>([]);
  const nextId = useRef(0);

  const showDialog = useCallback<ShowDialog>(
    options =>
      new Promise(resolve => {
        const id = nextId.current++;
        const onResult = (actionIndex: number | null): void => {
          setRequests(queue => queue.filter(request => request.id !== id));
          resolve(
            actionIndex === null
              ? null
              : (options.actions[actionIndex]?.id ?? null),
          );
        };
        setRequests(queue => [...queue, {...options, id, onResult}]);
      }),
    [],
  );

  const [currentRequest] = requests;
  return (
    <DialogContext value={showDialog}>
      {children}
      {currentRequest && <Dialog key={currentRequest.id} {...currentRequest} />}
    </DialogContext>
  );
}

const styles = StyleSheet.create({
  message: {marginBottom: spacing.sm},
});
