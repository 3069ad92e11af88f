import { useNavigation } from '@react-navigation/native';
import { useImperativeHandle } from 'react';

/** As a child of `AppProviders`, sets `ref` to the navigation container, for tests to navigate. */
export function NavigationHandle({ ref }) {
  const navigation = useNavigation();
  useImperativeHandle(ref, () => navigation, [navigation]);
  return null;
}
