import {useState} from 'react';

import type {EntryForm} from '../../models/form-types';
import {useAppSelector} from '../../store/hooks';
import {selectLoadStatus} from '../../store/logbook-selectors';

/** Keeps the first form that `openForm` returns, and calls it again when the logbook has loaded. */
export function useInitialForm(
  openForm: () => EntryForm | null,
): EntryForm | null {
  const isLoading = useAppSelector(selectLoadStatus) === 'loading';
  const [form, setForm] = useState(openForm);
  const loadedForm = form ?? (isLoading ? null : openForm());
  if (loadedForm !== form) {
    setForm(loadedForm);
  }
  return loadedForm;
}
