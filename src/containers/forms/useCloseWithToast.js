import { useNavigation } from '@react-navigation/native';

import { useToast } from '../../components';

/** Returns a function that shows a success message and closes the calling screen. */
export function useCloseWithToast() {
  const navigation = useNavigation();
  const toast = useToast();

  return function closeWithToast(message) {
    toast.showSuccess(message);
    // The user may have left during the request, and a new role or branch closes every screen.
    if (navigation.isFocused()) navigation.goBack();
  };
}
