import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { AppScreen } from '../../../../containers/layout/AppScreen';
import { CartContents } from '../Cart/CartContents';
import { ClearCartAction } from '../Cart/ClearCartAction';
import { PayButton } from '../Cart/PayButton';
import { Catalog } from './Catalog';
import { useStyles } from './styles';

export function TabletPos() {
  const { t } = useTranslation('pos');
  const styles = useStyles();

  return (
    <AppScreen fullWidth title={t('title')} scroll={false} headerEnd={<ClearCartAction />}>
      <View style={styles.columns}>
        <Catalog />
        <View style={styles.cartPanel}>
          <ScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.cartPanelContent}
          >
            <CartContents />
          </ScrollView>
          <View style={styles.cartPanelFooter}>
            <PayButton />
          </View>
        </View>
      </View>
    </AppScreen>
  );
}
