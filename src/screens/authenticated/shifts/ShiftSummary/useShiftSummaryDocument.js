import { useDocumentContext } from '../../../../containers/documents/useDocumentContext';
import { buildShiftSummaryDocument } from '../../../../domain/shifts/shiftSummaryDocument';

export function useShiftSummaryDocument(shift) {
  const context = useDocumentContext(shift.branchId);
  return buildShiftSummaryDocument({ ...context, shift });
}
