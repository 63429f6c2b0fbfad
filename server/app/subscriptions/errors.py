from app.core.errors import ApiError


class PurchaseInvalidError(ApiError):
    status_code = 400
    code = "purchase_invalid"
    message = "The store has no active Umbral subscription for purchaseToken."


class PurchaseOwnedByAnotherAccountError(ApiError):
    status_code = 409
    code = "purchase_owned_by_another_account"
    message = "purchaseToken belongs to another account."


class StoreUnavailableError(ApiError):
    status_code = 503
    code = "store_unavailable"
    message = "The store returned no valid response to the verification request."
