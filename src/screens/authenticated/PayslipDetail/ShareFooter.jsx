import { buildPayslipDocument } from '../../../domain/payslipDocument';
import { DocumentActions } from '../shared/documents/DocumentActions/DocumentActions';
import { useDocumentContext } from '../shared/documents/useDocumentContext';

export function ShareFooter({ payslip }) {
  const context = useDocumentContext();
  return <DocumentActions document={buildPayslipDocument({ ...context, payslip })} />;
}
