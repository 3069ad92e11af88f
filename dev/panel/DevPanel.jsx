import { useState } from 'react';
import { Modal, ScrollView, View } from 'react-native';

import { Icon, IconButton, Row, Text, Touchable } from '../../src/components';
import { AccountSection } from './AccountSection';
import { DeviceSection } from './DeviceSection';
import { NetworkSection } from './NetworkSection';
import { OutputSection } from './OutputSection';
import { useStyles } from './styles';

export function DevPanel({ environment, onSelectServer }) {
  const styles = useStyles();
  const [isOpen, setIsOpen] = useState(false);
  const { adapters, network, runtime, serverType } = environment;
  const closePanel = () => setIsOpen(false);

  if (!isOpen) {
    return (
      <Touchable
        accessibilityLabel="Open dev panel"
        hitSlop={12}
        onPress={() => setIsOpen(true)}
        style={styles.handle}
      >
        <Icon name="construct" size={12} color="onPrimary" />
      </Touchable>
    );
  }
  return (
    <Modal onRequestClose={closePanel}>
      <View style={styles.panel}>
        <Row style={styles.header}>
          <Text flex variant="heading">
            Dev panel
          </Text>
          <IconButton icon="close" accessibilityLabel="Close dev panel" onPress={closePanel} />
        </Row>
        <ScrollView key={serverType} contentContainerStyle={styles.content}>
          <AccountSection runtime={runtime} onSignedIn={closePanel} />
          <NetworkSection
            network={network}
            serverType={serverType}
            onSelectServer={onSelectServer}
          />
          <DeviceSection runtime={runtime} />
          <OutputSection adapters={adapters} />
        </ScrollView>
      </View>
    </Modal>
  );
}
