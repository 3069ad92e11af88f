import { useDocumentContext } from '../../../../containers/documents/useDocumentContext';
import { buildShiftSummaryDocument } from '../../../../domain/shifts/shiftSummaryDocument';

export function useShiftSummaryDocument(shift, summary) {
  const context = useDocumentContext(shift.branchId);
  return buildShiftSummaryDocument({ ...context, shift, summary });
}
