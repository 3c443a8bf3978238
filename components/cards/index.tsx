import {RootStack} from '../navigation/root-stack';
import {CardDetailScreen} from './CardDetailScreen';

export const cardScreens = (
  <RootStack.Screen name="CardDetail" getComponent={() => CardDetailScreen} />
);
