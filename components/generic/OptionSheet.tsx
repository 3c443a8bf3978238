import type {ReactElement} from 'react';

import {RadioList} from './RadioList';
import type {RadioListProps} from './RadioList';
import {Sheet} from './Sheet';

interface OptionSheetProps<Value> extends RadioListProps<Value> {
  isVisible: boolean;
  onClose: () => void;
}

/** A single choice that closes on selection. */
export function OptionSheet<Value>({
  isVisible,
  onClose,
  onChange,
  ...listProps
}: OptionSheetProps<Value>): ReactElement {
  return (
    <Sheet title={listProps.label} isVisible={isVisible} onClose={onClose}>
      <RadioList
        {...listProps}
        onChange={value => {
          onChange(value);
          onClose();
        }}
      />
    </Sheet>
  );
}
