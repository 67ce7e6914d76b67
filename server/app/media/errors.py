from http import HTTPStatus

from app.errors import ApiError


class FileTooLargeError(ApiError):
    status = HTTPStatus.REQUEST_ENTITY_TOO_LARGE
    code = "file_too_large"


class VideoTooLongError(ApiError):
    status = HTTPStatus.REQUEST_ENTITY_TOO_LARGE
    code = "video_too_long"


class VideoConversionTimeoutError(ApiError):
    status = HTTPStatus.UNPROCESSABLE_ENTITY
    code = "video_conversion_timeout"


class TooManyPixelsError(ApiError):
    status = HTTPStatus.REQUEST_ENTITY_TOO_LARGE
    code = "too_many_pixels"


class UnsupportedFileTypeError(ApiError):
    status = HTTPStatus.UNSUPPORTED_MEDIA_TYPE
    code = "unsupported_file_type"


class CorruptFileError(ApiError):
    status = HTTPStatus.UNPROCESSABLE_ENTITY
    code = "corrupt_file"


class UploadLimitError(ApiError):
    status = HTTPStatus.TOO_MANY_REQUESTS
    code = "upload_limit_reached"


class StorageFullError(ApiError):
    status = HTTPStatus.INSUFFICIENT_STORAGE
    code = "storage_full"


class FileUnavailableError(ApiError):
    status = HTTPStatus.NOT_FOUND
    code = "file_unavailable"


class MediaUrlExpiredError(ApiError):
    status = HTTPStatus.FORBIDDEN
    code = "media_url_expired"
