import { useEffect, useState } from 'react';
import { BackHandler, Keyboard, ScrollView, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Column, Gradient, Text } from '../../components';
import { joinDetails } from '../../domain/text';
import { useActiveBranch } from '../../hooks/branches';
import { useBusiness } from '../../hooks/business';
import { useCounter } from '../../hooks/devices';
import { useCurrentStaff } from '../../hooks/session';
import { useTranslation } from '../../i18n/useTranslation';
import { LockFooter } from './LockFooter';
import { NoOperatorsState } from './NoOperatorsState';
import { OperatorPicker } from './OperatorPicker';
import { PinEntry } from './PinEntry';
import { useStyles } from './styles';

/** Keeps the keyboard and Android's Back button from acting on the covered screen. */
function useInputBlock() {
  useEffect(() => {
    Keyboard.dismiss();
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => true);
    return () => subscription.remove();
  }, []);
}

export function LockScreen() {
  const { t } = useTranslation('counter');
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { width, height } = useWindowDimensions();
  const branch = useActiveBranch();
  const business = useBusiness();
  const operators = useCounter()?.operators ?? [];
  const [selectedId, setSelectedId] = useState(useCurrentStaff()?.id);
  const operator = operators.find(({ id }) => id === selectedId || operators.length === 1);
  const isLandscape = width > height;
  useInputBlock();

  return (
    <ScrollView
      bounces={false}
      contentContainerStyle={[styles.content, isLandscape && styles.landscapeContent]}
    >
      <Gradient
        style={[styles.header, isLandscape && styles.landscapeHeader, { paddingTop: insets.top }]}
      >
        <Column gap="xs" style={styles.titles}>
          <Text variant="meta" weight="medium" color="onGradient" align="center">
            {joinDetails([branch?.name, business?.name])}
          </Text>
          <Text role="heading" variant="heading" color="onGradient" style={styles.title}>
            {t('lock.title')}
          </Text>
        </Column>
        <OperatorPicker operators={operators} selectedId={operator?.id} onSelect={setSelectedId} />
      </Gradient>
      <View
        style={[
          styles.panel,
          isLandscape && styles.landscapePanel,
          { paddingBottom: insets.bottom },
        ]}
      >
        <View style={styles.panelContent}>
          {operators.length > 0 ? (
            <PinEntry key={operator?.id} operator={operator} />
          ) : (
            <NoOperatorsState />
          )}
          <LockFooter />
        </View>
      </View>
    </ScrollView>
  );
}
