import { buildPayslipDocument } from '../../../domain/payslipDocument';
import { DocumentActions } from '../shared/DocumentActions/DocumentActions';
import { useDocumentContext } from '../shared/useDocumentContext';

export function ShareFooter({ payslip }) {
  const context = useDocumentContext();
  return <DocumentActions document={buildPayslipDocument({ ...context, payslip })} />;
}
