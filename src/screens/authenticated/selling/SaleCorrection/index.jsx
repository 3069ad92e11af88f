import { LoadingScreen } from '../../../../containers/layout/LoadingScreen';
import { useTranslation } from '../../../../i18n/useTranslation';
import { useLatestSale } from '../shared/saleQueries';
import { BarberForm } from './BarberForm';
import { CustomerForm } from './CustomerForm';
import { PaymentForm } from './PaymentForm';

const FORMS_BY_SUBJECT = { barber: BarberForm, payment: PaymentForm, customer: CustomerForm };

export function SaleCorrectionScreen({ route }) {
  const { t } = useTranslation('corrections');
  const { transactionId, subject } = route.params;
  const query = useLatestSale(transactionId);
  const title = t(`actions.${subject}.title`);
  const Form = FORMS_BY_SUBJECT[subject];

  if (!query.data) return <LoadingScreen title={title} query={query} />;
  return <Form sale={query.data} title={title} />;
}
