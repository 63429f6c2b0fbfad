from app.core.errors import ApiError


class UnauthorizedError(ApiError):
    status_code = 401
    code = "unauthorized"
    message = "The session token is missing, expired or revoked."


class InvalidCredentialsError(ApiError):
    status_code = 401
    code = "invalid_credentials"
    message = "The code or password is wrong or no longer valid."


class UnderageError(ApiError):
    status_code = 403
    code = "underage"
    message = "birthYear must be at least 18 years before the current year."


class BirthYearRequiredError(ApiError):
    status_code = 400
    code = "birth_year_required"
    message = "A new account requires birthYear. The code is still valid."
