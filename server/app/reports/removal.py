"""What a report allows staff to remove, and its removal. The caller has locked the owner."""

from app.chat.messages import erase_message
from app.chat.models import Message
from app.contacts.service import mark_contacts_affected
from app.media.service import replace_avatar
from app.reports.models import Report, ReportResolution, ReportTargetKind
from app.reports.targets import find_published_bio
from app.reviews.models import Review
from app.reviews.service import hide_review
from app.teachers.models import PortfolioItem, TeacherProfile
from app.teachers.portfolio import delete_portfolio_item, load_portfolio
from app.transaction import Transaction
from app.users.service import get_user


def list_removals(transaction: Transaction, report: Report) -> list[ReportResolution]:
    """Return a resolution for each part of the report's target that users can still see."""
    session = transaction.session
    is_visible: dict[ReportResolution, bool] = {}
    match report.target_kind:
        case ReportTargetKind.REVIEW:
            review = session.get_one(Review, report.target_id, populate_existing=True)
            is_visible[ReportResolution.HIDE_REVIEW] = review.hidden_at is None
        case ReportTargetKind.MESSAGE:
            message = session.get_one(Message, report.target_id)
            is_visible[ReportResolution.REMOVE_MESSAGE] = bool(message.text or message.file_key)
        case ReportTargetKind.WORK_SAMPLE:
            sample = session.get(PortfolioItem, report.target_id)
            is_visible[ReportResolution.REMOVE_WORK_SAMPLE] = sample is not None
        case ReportTargetKind.USER:
            user = get_user(transaction, report.target_id)
            is_visible = {
                ReportResolution.REMOVE_AVATAR: user.avatar_url is not None,
                ReportResolution.REMOVE_BIO: find_published_bio(transaction, user.id) is not None,
                ReportResolution.REMOVE_WORK_SAMPLE: bool(load_portfolio(transaction, user.id)),
            }
    return [removal for removal in is_visible if is_visible[removal]]


def remove_content(
    transaction: Transaction, removal: ReportResolution, owner_id: str, content_id: str
) -> None:
    session = transaction.session
    match removal:
        case ReportResolution.HIDE_REVIEW:
            hide_review(transaction, session.get_one(Review, content_id))
        case ReportResolution.REMOVE_MESSAGE:
            erase_message(transaction, session.get_one(Message, content_id))
        case ReportResolution.REMOVE_WORK_SAMPLE:
            delete_portfolio_item(transaction, owner_id, content_id)
        case ReportResolution.REMOVE_AVATAR:
            replace_avatar(transaction, get_user(transaction, owner_id), file_key=None)
        case ReportResolution.REMOVE_BIO:
            session.get_one(TeacherProfile, owner_id).bio = ""
    mark_contacts_affected(transaction, owner_id)
