export const STATUS_TONES = {
  waiting: 'primary',
  called: 'warning',
  in_service: 'success',
  done: 'neutral',
  cancelled: 'danger',
};

/** The actions of each status. The ticket's row shows the one that `isNextStep`. */
export const STATUS_ACTIONS = {
  waiting: ['call', 'share', 'changeBarber', 'cancel'],
  called: ['start', 'share', 'changeBarber', 'cancel'],
  in_service: ['sendToPos', 'changeBarber', 'finish', 'cancel'],
  done: [],
  cancelled: [],
};

/** A barber can run the queue at a counter device, but has no action that `requiresSeller`. */
export const ACTIONS = {
  call: { icon: 'megaphone-outline', isNextStep: true },
  start: { icon: 'play', isNextStep: true },
  sendToPos: { icon: 'cart-outline', isNextStep: true, isPrimary: true, requiresSeller: true },
  openCart: { icon: 'cart', isNextStep: true, requiresSeller: true },
  share: { icon: 'qr-code-outline' },
  changeBarber: { icon: 'cut-outline' },
  finish: { icon: 'checkmark-done-outline', requiresSeller: true },
  cancel: { icon: 'close-circle-outline', destructive: true },
};
