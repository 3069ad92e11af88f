import { createStore } from 'zustand/vanilla';

/**
 * The responses of online mutations that no pull has covered yet, oldest first. Each is
 * `{body, applyResponse}`. They are not stored, since the server already has the change.
 */
export function createResponsesStore() {
  return createStore((set, get) => ({
    responses: [],
    addResponse: (response) => set({ responses: [...get().responses, response] }),
    removeResponses: (removedResponses) =>
      set({ responses: get().responses.filter((other) => !removedResponses.includes(other)) }),
    clearResponses: () => set({ responses: [] }),
  }));
}
