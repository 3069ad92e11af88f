"""Routes changes to the WebSockets of this process. All of it runs on the event loop."""

import asyncio
from collections.abc import Iterator
from contextlib import contextmanager
from dataclasses import dataclass, field
from uuid import UUID

from klimis.database.changes import Audience, Change
from klimis.database.context import Caller
from klimis.roles import Role


@dataclass(eq=False)
class Subscription:
    """One WebSocket's interest in changes. A burst of changes sets `has_change` only once."""

    caller: Caller
    has_change: asyncio.Event = field(default_factory=asyncio.Event)

    def is_affected_by(self, change: Change) -> bool:
        caller = self.caller
        if caller.is_admin:
            return True
        match change.audience:
            case Audience.EVERYBODY:
                return True
            case Audience.ADMINS:
                return False
            case Audience.BRANCH:
                return change.target_id in caller.branch_ids
            case Audience.SELLERS:
                return caller.role is Role.CASHIER and change.target_id in caller.branch_ids
            case Audience.STAFF:
                return change.target_id == caller.staff_id

    async def wait_for_change(self, timeout_seconds: float) -> bool:
        """Return whether a change arrived since the previous call or within `timeout_seconds`."""
        try:
            async with asyncio.timeout(timeout_seconds):
                await self.has_change.wait()
        except TimeoutError:
            return False
        self.has_change.clear()
        return True


class SubscriptionRegistry:
    def __init__(self) -> None:
        self._subscriptions_by_business: dict[UUID, set[Subscription]] = {}

    @contextmanager
    def subscribe_caller(self, caller: Caller) -> Iterator[Subscription]:
        subscription = Subscription(caller)
        subscriptions = self._subscriptions_by_business.setdefault(caller.business_id, set())
        subscriptions.add(subscription)
        try:
            yield subscription
        finally:
            subscriptions.remove(subscription)
            if not subscriptions:
                del self._subscriptions_by_business[caller.business_id]

    def publish_change(self, change: Change) -> None:
        for subscription in self._subscriptions_by_business.get(change.business_id, ()):
            if subscription.is_affected_by(change):
                subscription.has_change.set()

    def notify_all_subscribers(self) -> None:
        for business_id in self._subscriptions_by_business:
            self.publish_change(Change(business_id))
