"""Sliding-window limits per device and per network. PostgreSQL holds them, so all workers share them."""

import hmac
import math
from dataclasses import dataclass
from datetime import datetime, timedelta

from sqlalchemy.dialects.postgresql import insert

from lampstand.auth.anonymous import AnonymousContext
from lampstand.auth.models import RateLimitCounter
from lampstand.auth.secrets import derive_key
from lampstand.errors import ApiError

WINDOW = timedelta(hours=1)


@dataclass(frozen=True)
class RateLimit:
    name: str
    max_per_device: int
    # The client chooses its device id, so the network has a limit too. A whole hall shares one network.
    max_per_network: int
    block_duration: timedelta


SIGN_IN_LIMIT = RateLimit("sign-in", 10, 300, timedelta(minutes=15))
CREATION_LIMIT = RateLimit("creation", 5, 20, timedelta(hours=1))


class RetryLaterError(ApiError):
    def __init__(self, status_code: int, code: str, *, retry_at: datetime, now: datetime) -> None:
        seconds = math.ceil((retry_at - now).total_seconds())
        details = {"retryAt": retry_at, "count": math.ceil(seconds / 60)}
        super().__init__(status_code, code, f"Too many attempts. Retry in {seconds} seconds.", details)
        self.headers = {"Retry-After": str(seconds)}


def lock_counter(context: AnonymousContext, subject: str) -> RateLimitCounter:
    """Return the counter of `subject`. Its row lock makes simultaneous attempts count one by one."""
    key = hmac.digest(derive_key(context.settings, "rate-limits"), subject.encode(), "sha256").hex()
    context.database.exec(
        insert(RateLimitCounter)
        .values(key=key, attempt_times=[], updated_at=context.now)
        .on_conflict_do_update(index_elements=["key"], set_={"updated_at": context.now})
    )
    return context.database.get_one(RateLimitCounter, key)


class RateLimiter:
    """Holds the caller's two counters for `limit` until the transaction ends."""

    def __init__(self, context: AnonymousContext, limit: RateLimit) -> None:
        self.now = context.now
        self.limit = limit
        self.counters = [
            (lock_counter(context, f"{limit.name} network {context.network}"), limit.max_per_network),
            (lock_counter(context, f"{limit.name} device {context.device_id}"), limit.max_per_device),
        ]

    def check_not_blocked(self) -> None:
        retry_at = max(counter.blocked_until or self.now for counter, _ in self.counters)
        if retry_at > self.now:
            raise RetryLaterError(429, "too_many_attempts", retry_at=retry_at, now=self.now)

    def record_attempt(self) -> None:
        for counter, max_count in self.counters:
            recent_times = [time for time in counter.attempt_times if time > self.now - WINDOW]
            counter.attempt_times = [*recent_times, self.now]
            if len(counter.attempt_times) >= max_count:
                counter.attempt_times = []
                counter.blocked_until = self.now + self.limit.block_duration
