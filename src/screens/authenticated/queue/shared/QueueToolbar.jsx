import { View } from 'react-native';

import { Column, Row } from '../../../../components';

const VIEW_SWITCH_WIDTH = 260;

/** The toolbar of a wide window: the switch between the views, with `children` beside it. */
export function QueueToolbar({ viewSwitch, children }) {
  return (
    <Row gap="lg">
      {viewSwitch && <View style={{ width: VIEW_SWITCH_WIDTH }}>{viewSwitch}</View>}
      <Column flex>{children}</Column>
    </Row>
  );
}
