from app.core.errors import ApiError


class UnauthorizedError(ApiError):
    status_code = 401
    code = "unauthorized"
    message = "The session token is missing, expired or revoked."
