import { AmountRow, Divider, SectionCard, ShareBar } from '../../../../components';
import { getEnumStyle, translateEnum } from '../../../../domain/enums';
import { useTranslation } from '../../../../i18n/useTranslation';
import { PAYMENT_METHOD_STYLES } from '../../selling/shared/paymentMethods';

export function PaymentMethodsCard({ methods, tipTotal }) {
  const { t } = useTranslation('reports');
  const items = methods.map(({ method, salesTotal }) => ({
    key: method,
    label: translateEnum(t, 'common:methods', method),
    value: salesTotal,
    tone: getEnumStyle(PAYMENT_METHOD_STYLES, method).tone,
  }));

  return (
    <SectionCard title={t('methods.title')} icon="card-outline">
      <ShareBar items={items} />
      {tipTotal > 0 && (
        <>
          <Divider />
          <AmountRow label={t('methods.tips')} amount={tipTotal} />
        </>
      )}
    </SectionCard>
  );
}
