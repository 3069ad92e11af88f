import { QueueTicketFormScreen } from '../../screens/authenticated/queue/QueueTicketForm';

export const QUEUE_SCREENS = {
  QueueTicketForm: QueueTicketFormScreen,
};
