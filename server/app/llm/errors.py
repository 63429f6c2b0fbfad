from app.core.errors import ApiError, ErrorResponse


class ProviderErrorResponse(ErrorResponse):
    """`safetyFlag` is true when the model had set the flag before the call failed."""

    safety_flag: bool


class ProviderError(ApiError):
    response_model = ProviderErrorResponse
    safety_flag = False

    def build_response(self) -> ProviderErrorResponse:
        return ProviderErrorResponse(
            code=self.code, message=self.message, safety_flag=self.safety_flag
        )


class ProviderFailedError(ProviderError):
    status_code = 502
    code = "provider_failed"

    def __init__(self, reason: str) -> None:
        super().__init__(f"The model provider failed: {reason}.")


class ProviderUnavailableError(ProviderFailedError):
    """The provider did not accept the request, so it bills nothing for it."""


class InvalidOutputError(ProviderFailedError):
    def __init__(self) -> None:
        super().__init__("output does not match the schema")


class ProviderRefusedError(ProviderError):
    status_code = 502
    code = "provider_refused"
    message = "The model provider refused the request."


class ProviderTimeoutError(ProviderError):
    status_code = 504
    code = "provider_timeout"
    message = "The model provider timed out."


PROVIDER_ERRORS = (ProviderFailedError, ProviderRefusedError, ProviderTimeoutError)
