import type {ReactElement, ReactNode} from 'react';

import {AppText} from './AppText';
import {Column} from './Column';
import {Row} from './Row';

interface SectionProps {
  title: string;
  /** Shown opposite the title. */
  accessory?: ReactNode;
  children: ReactNode;
}

export function Section({
  title,
  accessory,
  children,
}: SectionProps): ReactElement {
  return (
    <Column gap="sm">
      <Row isJustified isWrapping>
        <AppText role="heading" variant="section">
          {title}
        </AppText>
        {accessory}
      </Row>
      {children}
    </Column>
  );
}
