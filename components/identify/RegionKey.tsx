import {useMemo} from 'react';
import type {ReactElement} from 'react';

import type {RegionId} from '../../models/catalog';
import {getKeyNode} from '../../models/identification-key';
import type {Identification} from '../record-form/routes';
import {QuestionStep} from './QuestionStep';
import {ResultStep} from './ResultStep';
import {useKeySteps} from './use-key-steps';

interface RegionKeyProps {
  regionId: RegionId;
  onChangeRegion: () => void;
  onRecord: (identification: Identification) => void;
}

export function RegionKey({
  regionId,
  onChangeRegion,
  onRecord,
}: RegionKeyProps): ReactElement {
  const keySteps = useKeySteps();
  const node = useMemo(
    () => getKeyNode(regionId, keySteps.steps),
    [regionId, keySteps.steps],
  );
  // The `key` prop resets the scroll position and replays the entrance animation.
  return node ? (
    <QuestionStep
      key={node.question}
      regionId={regionId}
      node={node}
      keySteps={keySteps}
      onChangeRegion={onChangeRegion}
    />
  ) : (
    <ResultStep regionId={regionId} keySteps={keySteps} onRecord={onRecord} />
  );
}
