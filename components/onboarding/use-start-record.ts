import {useNavigation} from '@react-navigation/native';

import {useAppSelector} from '../../store/hooks';
import {selectUser} from '../../store/selectors';
import type {RecordFormParams} from '../record-form/routes';

/** Returns the action behind every Record button. Without `form`, it opens the project picker. */
export function useStartRecord(): (form?: RecordFormParams) => void {
  const navigation = useNavigation();
  const isSignedIn = useAppSelector(state => selectUser(state) !== null);
  return form => {
    if (!isSignedIn) {
      navigation.navigate('SignIn', {recordIntent: {form}});
    } else if (form) {
      navigation.navigate('RecordForm', form);
    } else {
      navigation.navigate('ProjectPicker');
    }
  };
}
