export class FakeHaptics {
  signals = [];

  signalSelection = () => {
    this.signals.push('selection');
  };

  signalSuccess = () => {
    this.signals.push('success');
  };

  signalError = () => {
    this.signals.push('error');
  };
}
