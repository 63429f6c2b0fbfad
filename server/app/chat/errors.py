from app.core.errors import ApiError, InvalidRequestError


class PersonaLockedError(ApiError):
    status_code = 402
    code = "persona_locked"
    message = "personaId is not in the plan's personaIds."


class MessageTooLongError(ApiError):
    status_code = 402
    code = "message_too_long"
    message = "The newest message exceeds the plan's maxMessageLength."


class IdleSocketError(InvalidRequestError):
    status_code = 408
    message = "The WebSocket received no request before the idle timeout."


class SocketMessageTooLargeError(InvalidRequestError):
    status_code = 413
    message = "The WebSocket message exceeds 1 MiB."
