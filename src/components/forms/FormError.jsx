import { useFormState } from 'react-hook-form';

import { Notice } from '../molecules/Notice/Notice';

/** Shows the submission error that `useSubmit` could not assign to a field. */
export function FormError({ control }) {
  const { errors } = useFormState({ control });
  const message = errors.root?.submission?.message;

  return message ? <Notice tone="danger" message={message} /> : null;
}
