from http import HTTPStatus

from app.errors import ApiError


class ConversationNotAllowedError(ApiError):
    status = HTTPStatus.FORBIDDEN
    code = "conversation_not_allowed"


class RecipientUnavailableError(ApiError):
    status = HTTPStatus.FORBIDDEN
    code = "recipient_unavailable"


class MessageRateLimitedError(ApiError):
    status = HTTPStatus.TOO_MANY_REQUESTS
    code = "message_rate_limited"
