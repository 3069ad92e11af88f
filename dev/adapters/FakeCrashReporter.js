export class FakeCrashReporter {
  errors = [];
  failedRequests = [];

  captureError = (error) => {
    this.errors.push(error);
  };

  recordFailedRequest = (request) => {
    this.failedRequests.push(request);
  };
}
