import type {ReactElement, ReactNode} from 'react';

import {Column} from '../generic/Column';
import {Row} from '../generic/Row';
import {useIsCompact} from '../generic/use-is-compact';
import {Illustration} from '../species-guide/Illustration';

const ASPECT_RATIO = 0.85;

interface IllustratedRowProps {
  source: BundledImage;
  height: number;
  children: ReactNode;
}

/** A drawing beside its text, or above it when the text is large. */
export function IllustratedRow({
  source,
  height,
  children,
}: IllustratedRowProps): ReactElement {
  const isCompact = useIsCompact();
  return isCompact ? (
    <Column gap="xs">
      <Illustration source={source} height={height} />
      {children}
    </Column>
  ) : (
    <Row gap="md">
      <Illustration
        source={source}
        height={height}
        width={height * ASPECT_RATIO}
      />
      <Column gap="xs" isFlexible>
        {children}
      </Column>
    </Row>
  );
}
