export class FakeSystemSettings {
  openCount = 0;

  openAppSettings = async () => {
    this.openCount += 1;
  };
}
