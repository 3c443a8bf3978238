import {createRef, useEffect, useState} from 'react';
import type {RefObject} from 'react';
import {Keyboard} from 'react-native';
import type {ScrollView, View} from 'react-native';

import {useReducedMotion} from '../generic/use-reduced-motion';

const RESIZE_DELAY_MS = 100;

export interface FieldScroller {
  scrollViewRef: RefObject<ScrollView | null>;
  /** The view from whose top the fields are measured. */
  contentRef: RefObject<View | null>;
  registerField(name: string, view: View | null): void;
  /** Scrolls to whichever of the fields is highest on the screen. */
  scrollToFirstField(names: string[]): Promise<void>;
  setFocusedField(name: string | null): void;
  /** iOS does not scroll a multiline input clear of the keyboard by itself. */
  revealFocusedField(): void;
}

function createFieldScroller(isAnimated: boolean): FieldScroller {
  const scrollViewRef = createRef<ScrollView>();
  const contentRef = createRef<View>();
  const viewsByName = new Map<string, View | null>();
  let focusedName: string | null = null;

  function measureOffset(name: string): Promise<number> {
    const view = viewsByName.get(name);
    return new Promise(resolve => {
      if (view && contentRef.current) {
        view.measureLayout(
          contentRef.current,
          (_left, top) => resolve(top),
          () => resolve(Infinity),
        );
      } else {
        resolve(Infinity);
      }
    });
  }

  async function scrollToFirstField(names: string[]): Promise<void> {
    const offset = Math.min(...(await Promise.all(names.map(measureOffset))));
    if (Number.isFinite(offset)) {
      scrollViewRef.current?.scrollTo({y: offset, animated: isAnimated});
    }
  }

  function revealFocusedField(): void {
    if (focusedName !== null && Keyboard.isVisible()) {
      void scrollToFirstField([focusedName]);
    }
  }

  return {
    scrollViewRef,
    contentRef,
    scrollToFirstField,
    revealFocusedField,
    registerField(name, view) {
      viewsByName.set(name, view);
    },
    setFocusedField(name) {
      focusedName = name;
      revealFocusedField();
    },
  };
}

export function useFieldScroller(): FieldScroller {
  const isMotionReduced = useReducedMotion();
  const [scroller] = useState(() => createFieldScroller(!isMotionReduced));
  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', () =>
      // On Android the screen starts to shrink on this same event.
      setTimeout(scroller.revealFocusedField, RESIZE_DELAY_MS),
    );
    return () => subscription.remove();
  }, [scroller]);
  return scroller;
}
