import { DocumentActions } from '../../../../containers/documents/DocumentActions/DocumentActions';
import { useDocumentContext } from '../../../../containers/documents/useDocumentContext';
import { buildPayslipDocument } from '../../../../domain/team/payslipDocument';

export function ShareFooter({ payslip }) {
  const context = useDocumentContext();
  return <DocumentActions document={buildPayslipDocument({ ...context, payslip })} />;
}
