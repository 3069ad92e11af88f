from collections.abc import Callable
from dataclasses import dataclass

# The `Scenario` attributes to which the items of `RouteCase.statuses` belong.
CALLER_NAMES = ("admin", "cashier", "barber", "other_branch_cashier", "other_business_admin")

ADMIN_ONLY = (200, 403, 403, 403, 404)
ADMIN_CREATES = (201, 403, 403, 403, 404)
ADMIN_OR_CASHIER = (200, 200, 403, 200, 404)
ADMIN_OR_PAYEE = (200, 403, 200, 403, 404)
ANY_ROLE = (200, 200, 200, 200, 404)
# The request names no record, so each caller gets their own data.
OWN_DATA = (200, 200, 200, 200, 200)


@dataclass(frozen=True)
class RouteCase:
    """One valid request against the records of a `Scenario`, and each caller's expected status."""

    # Empty for a route that needs no token.
    statuses: tuple[int, ...] = ()
    anonymous_status: int = 401
    build_body: Callable = lambda _scenario: None
    build_query: Callable = lambda _scenario: {}
    files: dict | None = None

    @property
    def statuses_by_caller(self):
        return dict(zip(CALLER_NAMES, self.statuses, strict=True)) if self.statuses else {}
