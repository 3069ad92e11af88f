import { FormSheet } from '../../components';
import { SaveFooter } from './SaveFooter';

/** The sheet counterpart of FormScreen: a short form that is saved on the server. */
export function SaveSheet({ control, onSubmit, ...sheetProps }) {
  return (
    <FormSheet
      {...sheetProps}
      control={control}
      footer={<SaveFooter control={control} onSubmit={onSubmit} />}
    />
  );
}
