import {useFocusEffect} from '@react-navigation/native';
import {useCallback, useState} from 'react';
import {BackHandler} from 'react-native';

import type {KeyAnswers} from '../../models/identification';
import type {KeyQuestion, KeyStep} from '../../models/identification-key';

interface KeyState {
  steps: KeyStep[];
  /** The choice for the current question, before it is committed. */
  selectedAnswer: KeyAnswers | null;
  isDry: boolean;
}

export interface KeySteps extends KeyState {
  selectAnswer: (answer: KeyAnswers) => void;
  commitAnswer: (question: KeyQuestion) => void;
  setIsDry: (isDry: boolean) => void;
  undoStep: () => void;
  resetSteps: () => void;
}

const INITIAL_STATE: KeyState = {steps: [], selectedAnswer: null, isDry: false};

function removeLastStep({steps, isDry}: KeyState): KeyState {
  return {
    steps: steps.slice(0, -1),
    selectedAnswer: steps[steps.length - 1]?.answer ?? null,
    isDry,
  };
}

/** Holds the user's answers. Android's back button undoes them one at a time. */
export function useKeySteps(): KeySteps {
  const [state, setState] = useState(INITIAL_STATE);
  const hasSteps = state.steps.length > 0;

  useFocusEffect(
    useCallback(() => {
      if (hasSteps) {
        const subscription = BackHandler.addEventListener(
          'hardwareBackPress',
          () => {
            setState(removeLastStep);
            return true;
          },
        );
        return () => subscription.remove();
      }
    }, [hasSteps]),
  );

  return {
    ...state,
    selectAnswer: selectedAnswer => setState({...state, selectedAnswer}),
    commitAnswer: question =>
      setState({
        ...state,
        steps: [...state.steps, {question, answer: state.selectedAnswer ?? {}}],
        selectedAnswer: null,
      }),
    // The band labels change, so the selected band no longer holds the measured length.
    setIsDry: isDry => setState({...state, isDry, selectedAnswer: null}),
    undoStep: () => setState(removeLastStep),
    resetSteps: () => setState(INITIAL_STATE),
  };
}
