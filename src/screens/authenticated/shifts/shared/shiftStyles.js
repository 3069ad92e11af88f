export const SHIFT_STATUS_STYLES = {
  open: { icon: 'radio-button-on', tone: 'success' },
  uncounted: { icon: 'help-circle', tone: 'warning' },
  closed: { icon: 'lock-closed', tone: 'neutral' },
  provisional: { icon: 'cloud-upload-outline', tone: 'warning' },
};

export const DIFFERENCE_TONES = { balanced: 'success', short: 'danger', over: 'warning' };
