"""The refusals that services raise."""

from http import HTTPStatus


class DomainError(Exception):
    """Subclasses set the reply's `status` and the stable `code` that clients match."""

    status: HTTPStatus
    code: str


class InvalidCredentialsError(DomainError):
    status = HTTPStatus.UNAUTHORIZED
    code = "invalid_credentials"


class InvalidCodeError(DomainError):
    status = HTTPStatus.UNAUTHORIZED
    code = "invalid_code"


class CodeExpiredError(DomainError):
    status = HTTPStatus.UNAUTHORIZED
    code = "code_expired"


class CodeAttemptsExhaustedError(DomainError):
    status = HTTPStatus.UNAUTHORIZED
    code = "code_attempts_exhausted"


class InvalidIdentityTokenError(DomainError):
    status = HTTPStatus.UNAUTHORIZED
    code = "invalid_identity_token"


class InvalidTokenError(DomainError):
    status = HTTPStatus.UNAUTHORIZED
    code = "invalid_token"


class InvalidRefreshTokenError(DomainError):
    status = HTTPStatus.UNAUTHORIZED
    code = "invalid_refresh_token"


class AccountDeletedError(DomainError):
    status = HTTPStatus.UNAUTHORIZED
    code = "account_deleted"


class OptInRequiredError(DomainError):
    status = HTTPStatus.FORBIDDEN
    code = "opt_in_required"


class NotFoundError(DomainError):
    status = HTTPStatus.NOT_FOUND
    code = "not_found"


class UnknownProductError(DomainError):
    status = HTTPStatus.NOT_FOUND
    code = "unknown_product"


class AccountLimitReachedError(DomainError):
    status = HTTPStatus.CONFLICT
    code = "account_limit_reached"


class ImageTooLargeError(DomainError):
    status = HTTPStatus.REQUEST_ENTITY_TOO_LARGE
    code = "image_too_large"


class InvalidImageError(DomainError):
    status = HTTPStatus.UNPROCESSABLE_ENTITY
    code = "invalid_image"


class BarcodeNotContributableError(DomainError):
    status = HTTPStatus.UNPROCESSABLE_ENTITY
    code = "barcode_not_contributable"


class ServiceUnavailableError(DomainError):
    status = HTTPStatus.SERVICE_UNAVAILABLE
    code = "service_unavailable"
