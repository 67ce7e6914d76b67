from http import HTTPStatus

from app.errors import ApiError


class IdDocumentRequiredError(ApiError):
    status = HTTPStatus.UNPROCESSABLE_ENTITY
    code = "id_document_required"


class ApplicationAlreadyApprovedError(ApiError):
    status = HTTPStatus.CONFLICT
    code = "application_already_approved"


class ApplicationAlreadyDecidedError(ApiError):
    status = HTTPStatus.CONFLICT
    code = "application_already_decided"


class ApplicationChangedError(ApiError):
    status = HTTPStatus.CONFLICT
    code = "application_changed"


class ApplicantSuspendedError(ApiError):
    status = HTTPStatus.CONFLICT
    code = "applicant_suspended"


class NameChangeOutdatedError(ApiError):
    status = HTTPStatus.CONFLICT
    code = "name_change_outdated"
