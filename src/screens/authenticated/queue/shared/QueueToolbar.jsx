import { useWindowDimensions, View } from 'react-native';

import { Column, Row } from '../../../../components';

const VIEW_SWITCH_WIDTH = 260;
const MIN_ROW_WIDTH = 900;

/**
 * The toolbar of a wide window: the switch between the views, with `children` beside it, or beneath
 * it in a window narrower than `MIN_ROW_WIDTH`.
 */
export function QueueToolbar({ viewSwitch, children }) {
  const { width } = useWindowDimensions();

  if (width < MIN_ROW_WIDTH) {
    return (
      <Column>
        {viewSwitch}
        {children}
      </Column>
    );
  }
  return (
    <Row gap="lg">
      {viewSwitch && <View style={{ width: VIEW_SWITCH_WIDTH }}>{viewSwitch}</View>}
      <Column flex>{children}</Column>
    </Row>
  );
}
