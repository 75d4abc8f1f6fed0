import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback, useRef } from 'react';
import { useSession } from '../../../store/session';

const signedIn = () => useSession.getState().driver !== null;

/** Runs an action for a driver. A guest signs in first, and it runs when they are back. */
export function useSignInFirst(): (action: () => void) => void {
  const navigation = useNavigation();
  const waiting = useRef<(() => void) | null>(null);

  useFocusEffect(
    useCallback(() => {
      const action = waiting.current;
      waiting.current = null;
      if (signedIn()) {
        action?.();
      }
    }, []),
  );

  return action => {
    if (signedIn()) {
      action();
    } else {
      waiting.current = action;
      navigation.navigate('SignIn');
    }
  };
}
