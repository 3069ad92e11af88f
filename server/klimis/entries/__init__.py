"""The writes that a device queues offline. Each type has one module in `types`."""
