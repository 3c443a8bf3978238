import type {KeyAnswers} from '../../models/identification';
import type {KeyOption} from '../../models/identification-key';

export interface OptionListProps {
  options: KeyOption[];
  /** Null until the user has chosen. */
  selectedAnswer: KeyAnswers | null;
  onSelect: (answer: KeyAnswers) => void;
}
