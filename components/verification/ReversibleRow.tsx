import Undo2 from 'lucide-react-native/icons/undo-2';
import type {ReactElement, ReactNode} from 'react';

import {Button} from '../generic/Button';
import {Column} from '../generic/Column';
import {Row} from '../generic/Row';
import {useIsNarrow} from '../generic/use-is-narrow';

interface ReversibleRowProps {
  actionLabel: string;
  /** Omit when the row can no longer be reversed. */
  onReverse?: () => void;
  isDisabled: boolean;
  children: ReactNode;
}

/** A list row with a button that reverses it, beside the row or under it in a narrow window. */
export function ReversibleRow({
  actionLabel,
  onReverse,
  isDisabled,
  children,
}: ReversibleRowProps): ReactElement {
  const isNarrow = useIsNarrow();
  const Container = isNarrow ? Column : Row;
  return (
    <Container>
      <Column isFlexible={!isNarrow}>{children}</Column>
      {onReverse && (
        <Button
          variant="text"
          icon={Undo2}
          label={actionLabel}
          isDisabled={isDisabled}
          onPress={onReverse}
        />
      )}
    </Container>
  );
}
