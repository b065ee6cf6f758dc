import { useNavigation } from 'expo-router';

/** Returns a function that closes the current sheet route. A second call does nothing. */
export function useCloseRoute(): () => void {
  const navigation = useNavigation();

  return function closeRoute() {
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  };
}
