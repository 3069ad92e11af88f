import { useState } from 'react';

/**
 * Asks whether the user registered the business that an unverified account at their address has.
 * `askOwnership` resolves with `mine`, `notMine`, or null if the user closes the OwnershipSheet.
 */
export function useOwnershipQuestion() {
  const [question, setQuestion] = useState(null);

  async function askOwnership(businessName) {
    const answer = await new Promise((resolve) => {
      setQuestion({ businessName, resolve });
    });
    setQuestion(null);
    return answer;
  }

  return { question, askOwnership };
}
