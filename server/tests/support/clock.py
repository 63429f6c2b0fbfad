from datetime import UTC, datetime, timedelta

# In the future, because python-jose compares a token's `exp` with the system clock.
START_TIME = datetime(2040, 3, 15, 12, 0, tzinfo=UTC)


class FakeClock:
    def __init__(self):
        self.now = START_TIME

    def get_current_time(self):
        return self.now

    def advance_time(self, **duration):
        self.now += timedelta(**duration)
