import { Keyboard } from 'react-native';
import { useAppNavigation } from '../../navigation/use-app-navigation.ts';

/** Returns the function that opens Tune detail, which the search keyboard would otherwise cover. */
export function useOpenTune(): (tune: { id: string }) => void {
  const navigation = useAppNavigation();
  return ({ id }) => {
    Keyboard.dismiss();
    navigation.navigate('TuneDetail', { tuneId: id });
  };
}
