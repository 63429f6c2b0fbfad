"""Rate limiting by client address. The counters are per process."""

import logging
import math
import time
from collections.abc import Awaitable, Callable

from fastapi import Depends, Request
from slowapi import Limiter
from slowapi.errors import RateLimitExceeded
from slowapi.util import get_remote_address

from app.core.errors import RateLimitedError

# At the WARNING level, slowapi logs the address of every client that exceeds a limit.
logging.getLogger("slowapi").setLevel(logging.ERROR)


def create_address_limit(limit: str) -> Callable[[Request], Awaitable[None]]:
    """Return a function that applies `limit`, such as "20/minute", per address and path."""
    limiter = Limiter(key_func=get_remote_address)

    @limiter.limit(limit)
    async def count_request(request: Request) -> None:
        """The decorator counts `request` and raises RateLimitExceeded."""

    async def enforce_address_limit(request: Request) -> None:
        try:
            await count_request(request=request)
        except RateLimitExceeded:
            exceeded_limit, identifiers = request.state.view_rate_limit
            window = limiter.limiter.get_window_stats(exceeded_limit, *identifiers)
            raise RateLimitedError(math.ceil(window.reset_time - time.time())) from None

    return enforce_address_limit


async def apply_address_limit(request: Request) -> None:
    """Count `request` against AUTH_ADDRESS_LIMIT, with the limiter that `create_app` built."""
    await request.app.state.enforce_address_limit(request)


ADDRESS_LIMIT = Depends(apply_address_limit)
