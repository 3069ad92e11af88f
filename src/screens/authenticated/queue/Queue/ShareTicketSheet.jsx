import { QrCode, Sheet, Text } from '../../../../components';
import { DocumentActions } from '../../../../containers/documents/DocumentActions/DocumentActions';
import { useDocumentContext } from '../../../../containers/documents/useDocumentContext';
import { buildTicketUrl } from '../../../../domain/queue/pageLinks';
import { buildTicketSlip } from '../../../../domain/queue/ticketSlip';
import { useCustomer } from '../../../../hooks/customers';
import { useAdapters } from '../../../../hooks/runtime';
import { usePermission } from '../../../../hooks/session';
import { useIsOnline } from '../../../../hooks/sync';
import { useDates } from '../../../../hooks/useDates';

export function ShareTicketSheet({ ticket, onClose }) {
  const context = useDocumentContext(ticket.branchId);
  const { t, branch } = context;
  const { formatDate, formatTime } = useDates();
  const isOnline = useIsOnline();
  const canReadCustomers = usePermission('sell');
  const customer = useCustomer(canReadCustomers ? ticket.customerId : null);
  const url = buildTicketUrl(useAdapters().apiUrl, branch, ticket);
  const arrivalText = `${formatDate(ticket.date)} ${formatTime(ticket.createdAt)}`;
  const slip = buildTicketSlip({ ...context, ticket, url, arrivalText });

  return (
    <Sheet
      title={slip.title}
      subtitle={ticket.name}
      footer={<DocumentActions document={slip} whatsAppPhone={customer?.phone} />}
      onClose={onClose}
    >
      <QrCode text={url} size={240} />
      <Text variant="meta" align="center">
        {t(isOnline ? 'pages:ticketHint' : 'pages:offlineTicketHint')}
      </Text>
    </Sheet>
  );
}
