import { LIMITS } from '../limits';
import { normalizeSearchText } from '../text';

export function suggestSlug(business, branch) {
  const text = normalizeSearchText(`${business.name} ${branch.name}`);
  const words = text.slice(0, LIMITS.maxSlugLength).match(/[a-z0-9]+/g) ?? [];
  return words.join('-');
}

export function buildShopUrl(apiUrl, branch) {
  return `${apiUrl}/shop/${branch.publicSlug}`;
}

export function buildDisplayUrl(apiUrl, branch, language) {
  return `${buildShopUrl(apiUrl, branch)}/display?lang=${language}`;
}

export function buildTicketUrl(apiUrl, branch, ticket) {
  return `${buildShopUrl(apiUrl, branch)}/ticket/${ticket.publicToken}`;
}
