from http import HTTPStatus

from app.errors import ApiError


class SavedAddressLimitError(ApiError):
    status = HTTPStatus.UNPROCESSABLE_ENTITY
    code = "saved_address_limit"
