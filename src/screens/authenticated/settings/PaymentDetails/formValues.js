export const BANK_FIELD_NAMES = ['bankName', 'bankAccountNumber', 'bankAccountHolder'];

/** A business that release 1.0 stored lacks these fields until the next pull. */
export function convertToFormValues(business) {
  return {
    qrisPictureId: business.qrisPictureId ?? null,
    ...Object.fromEntries(BANK_FIELD_NAMES.map((name) => [name, business[name] ?? ''])),
  };
}

export function convertToRequestBody(values) {
  return {
    qrisPictureId: values.qrisPictureId,
    ...Object.fromEntries(BANK_FIELD_NAMES.map((name) => [name, values[name].trim() || null])),
  };
}
