import { useNavigation } from '@react-navigation/native';

import { useTranslation } from '../../../../i18n/useTranslation';

export const MONTH_PRESETS = ['thisMonth', 'lastMonth'];

export const EXPENSE_CATEGORY_STYLES = {
  rent: { icon: 'home-outline', tone: 'primary' },
  utilities: { icon: 'flash-outline', tone: 'warning' },
  supplies: { icon: 'basket-outline', tone: 'info' },
  marketing: { icon: 'megaphone-outline', tone: 'success' },
  refund: { icon: 'return-down-back-outline', tone: 'danger' },
  other: { icon: 'receipt-outline', tone: 'warning' },
  wages: { icon: 'people-outline', tone: 'neutral' },
  stock_purchase: { icon: 'cube-outline', tone: 'neutral' },
  voided_sale: { icon: 'ban-outline', tone: 'neutral' },
  not_an_expense: { icon: 'swap-horizontal-outline', tone: 'neutral' },
};

export function listCategoryOptions(categories, t) {
  return categories.map((value) => ({
    value,
    label: t(`profit:categories.${value}`),
    icon: EXPENSE_CATEGORY_STYLES[value].icon,
  }));
}

export function useAddExpenseAction(branchId) {
  const { t } = useTranslation('profit');
  const navigation = useNavigation();

  return {
    label: t('expenses.addShort'),
    accessibilityLabel: t('expenses.add'),
    icon: 'add',
    onPress: () => navigation.navigate('ExpenseForm', { branchId }),
  };
}
