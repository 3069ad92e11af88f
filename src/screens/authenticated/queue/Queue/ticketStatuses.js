export const STATUS_TONES = {
  waiting: 'primary',
  called: 'warning',
  in_service: 'success',
  done: 'neutral',
  cancelled: 'danger',
};

/** The actions of each status. The first is the one that the ticket's row shows. */
export const STATUS_ACTIONS = {
  waiting: ['call', 'share', 'changeBarber', 'cancel'],
  called: ['start', 'share', 'changeBarber', 'cancel'],
  in_service: ['sendToPos', 'changeBarber', 'finish', 'cancel'],
  done: [],
  cancelled: [],
};

/** A barber can run the queue at a counter device, but has no action that `requiresSeller`. */
export const ACTIONS = {
  call: { icon: 'megaphone-outline' },
  start: { icon: 'play' },
  sendToPos: { icon: 'cart-outline', isPrimary: true, requiresSeller: true },
  openCart: { icon: 'cart', requiresSeller: true },
  share: { icon: 'qr-code-outline' },
  changeBarber: { icon: 'cut-outline' },
  finish: { icon: 'checkmark-done-outline', requiresSeller: true },
  cancel: { icon: 'close-circle-outline', destructive: true },
};
