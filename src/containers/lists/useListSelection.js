import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { useTheme } from '../../theme';

/**
 * `openDetail(params)` opens the route `detailRouteName` in a narrow window. In a wide one, `params`
 * becomes the `selection` to show beside the list. It outlasts a resize, so mark its row only while
 * `isDetailVisible`.
 */
export function useListSelection(detailRouteName) {
  const navigation = useNavigation();
  const { hasTwoColumns } = useTheme();
  const [selection, setSelection] = useState(null);

  function openDetail(params) {
    if (hasTwoColumns) {
      setSelection(params);
    } else {
      setSelection(null);
      navigation.navigate(detailRouteName, params);
    }
  }

  return { selection, isDetailVisible: hasTwoColumns, openDetail };
}
