from app.core.errors import ApiError


class MessageLimitReachedError(ApiError):
    status_code = 402
    code = "message_limit_reached"
    message = "The account has reached the free plan's messagesPerDay."


class InterpretationLimitReachedError(ApiError):
    status_code = 402
    code = "interpretation_limit_reached"
    message = "The account has reached the free plan's interpretationsPerMonth."


class NarrativeLimitReachedError(ApiError):
    status_code = 402
    code = "narrative_limit_reached"
    message = "The free plan's narrativeIntervalDays have not passed since the last narrative."


class FairUseLimitReachedError(ApiError):
    status_code = 402
    code = "fair_use_limit_reached"
    message = "The account has reached a daily cap that a subscription does not raise."
