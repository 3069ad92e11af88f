export const STATUS_TONES = {
  waiting: 'primary',
  called: 'warning',
  in_service: 'success',
  done: 'neutral',
  cancelled: 'danger',
};

/** The actions of each status. The first is the one that the ticket's row shows. */
export const STATUS_ACTIONS = {
  waiting: ['call', 'changeBarber', 'cancel'],
  called: ['start', 'changeBarber', 'cancel'],
  in_service: ['sendToPos', 'changeBarber', 'finish', 'cancel'],
  done: [],
  cancelled: [],
};

export const ACTIONS = {
  call: { icon: 'megaphone-outline' },
  start: { icon: 'play' },
  sendToPos: { icon: 'cart-outline', isPrimary: true },
  openCart: { icon: 'cart' },
  changeBarber: { icon: 'cut-outline' },
  finish: { icon: 'checkmark-done-outline' },
  cancel: { icon: 'close-circle-outline', destructive: true },
};
