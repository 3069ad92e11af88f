import { useState } from 'react';
import { useForm } from 'react-hook-form';

import {
  Button,
  ChipRow,
  FieldFrame,
  FormError,
  FormSheet,
  Notice,
  TextField,
  useToast,
} from '../../../../components';
import { isOnServer } from '../../../../domain/customers/customers';
import { getVoucherStatus } from '../../../../domain/customers/vouchers';
import { RULES } from '../../../../domain/limits';
import { formatRupiah } from '../../../../domain/money';
import { formatPhone } from '../../../../domain/phone';
import { useBusiness } from '../../../../hooks/business';
import { useRecordMessage } from '../../../../hooks/customers';
import { useAdapters } from '../../../../hooks/runtime';
import { useDates } from '../../../../hooks/useDates';
import { useSubmit } from '../../../../hooks/useSubmit';
import { useVouchers } from '../../../../hooks/vouchers';
import { getErrorMessage } from '../../../../i18n/errorMessages';
import { useTranslation } from '../../../../i18n/useTranslation';
import { formatVoucherValue } from './formatVoucherValue';

function useOfferText(voucher) {
  const { t, i18n } = useTranslation('customers');
  const dates = useDates();

  if (!voucher) return null;
  return t(voucher.minSpend > 0 ? 'message.offerWithMinSpend' : 'message.offer', {
    code: voucher.code,
    discount: formatVoucherValue(voucher, i18n.language),
    minSpend: formatRupiah(voucher.minSpend),
    date: dates.formatDate(voucher.validTo),
  });
}

/** Drafts a WhatsApp message. The voucher's sentence is separate, so changing it keeps any edits. */
export function CustomerMessageSheet({ customer, onClose }) {
  const { t } = useTranslation('customers');
  const { sharing } = useAdapters();
  const toast = useToast();
  const recordMessage = useRecordMessage(customer.id);
  const { today } = useDates();
  const business = useBusiness();
  const vouchers = useVouchers().filter((voucher) => getVoucherStatus(voucher, today) === 'active');
  const [voucherId, setVoucherId] = useState(null);
  const offerText = useOfferText(vouchers.find((voucher) => voucher.id === voucherId));
  const { name, phone } = customer;
  const form = useForm({
    defaultValues: { message: t('message.draft', { name, businessName: business.name }) },
  });

  const submit = useSubmit(form, async ({ message }) => {
    const text = [message.trim(), offerText].filter(Boolean).join('\n\n');
    await sharing.openWhatsAppDraft({ phone, text });
    if (isOnServer(customer)) {
      recordMessage.mutateAsync().catch((error) => {
        toast.showError(t('message.notRecorded', { name, reason: getErrorMessage(error, t) }));
      });
    }
    onClose();
  });

  const voucherOptions = [
    { value: null, label: t('message.noVoucher') },
    ...vouchers.map(({ id, code }) => ({ value: id, label: code })),
  ];

  return (
    <FormSheet
      control={form.control}
      title={t('message.open', { name })}
      subtitle={phone && formatPhone(phone)}
      onClose={onClose}
      footer={<Button icon="logo-whatsapp" label={t('message.send')} onPress={submit} />}
    >
      <TextField
        multiline
        control={form.control}
        name="message"
        label={t('message.label')}
        hint={t(phone ? 'message.hint' : 'message.noPhoneHint')}
        rules={RULES.required}
      />
      {vouchers.length > 0 && (
        <FieldFrame label={t('message.voucher')}>
          <ChipRow options={voucherOptions} value={voucherId} onChange={setVoucherId} />
        </FieldFrame>
      )}
      {offerText && <Notice tone="success" icon="ticket-outline" message={offerText} />}
      <FormError control={form.control} />
    </FormSheet>
  );
}
