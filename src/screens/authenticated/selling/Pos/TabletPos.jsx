import { ScrollView, View } from 'react-native';

import { AppScreen } from '../../../../containers/layout/AppScreen';
import { LockButton } from '../../../../containers/layout/LockButton';
import { useCounter } from '../../../../hooks/devices';
import { useTranslation } from '../../../../i18n/useTranslation';
import { CartContents } from '../Cart/CartContents';
import { CartFooter } from '../Cart/CartFooter';
import { ClearCartAction } from '../Cart/ClearCartAction';
import { Catalog } from './Catalog';
import { HeldBillsAction } from './HeldBillsAction';
import { SidePanel } from './SidePanel';
import { useStyles } from './styles';

export function TabletPos() {
  const { t } = useTranslation('pos');
  const styles = useStyles();
  const counter = useCounter();

  return (
    <AppScreen
      fullWidth
      title={t('title')}
      scroll={false}
      headerEnd={
        <>
          <HeldBillsAction />
          <ClearCartAction />
          {counter && <LockButton />}
        </>
      }
    >
      <View style={styles.columns}>
        <SidePanel />
        <Catalog />
        <View style={styles.cartPanel}>
          <ScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.cartPanelContent}
          >
            <CartContents compact />
          </ScrollView>
          <View style={styles.cartPanelFooter}>
            <CartFooter />
          </View>
        </View>
      </View>
    </AppScreen>
  );
}
