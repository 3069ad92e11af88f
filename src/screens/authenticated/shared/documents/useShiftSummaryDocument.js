import { buildShiftSummaryDocument } from '../../../../domain/shiftSummaryDocument';
import { useDocumentContext } from './useDocumentContext';

export function useShiftSummaryDocument(shift, summary) {
  const context = useDocumentContext(shift.branchId);
  return buildShiftSummaryDocument({ ...context, shift, summary });
}
