"""Everything that a public page shows. It has no location and names no reviewer."""

from dataclasses import dataclass
from decimal import ROUND_HALF_UP, Decimal

from babel.numbers import format_decimal
from sqlmodel import select

from app.languages import Language
from app.public_pages.models import PublicPage
from app.public_pages.service import build_page_url
from app.teachers.models import TeacherProfile
from app.teachers.profiles import list_subjects
from app.teachers.service import IS_BOOKABLE
from app.texts import format_baht, load_templates
from app.transaction import Transaction
from app.users.models import User


@dataclass(frozen=True)
class PageContent:
    page_url: str
    name: str
    photo_url: str | None
    bio: str
    # The formatted hourly price by the subject's name.
    prices: dict[str, str]
    rating: str | None
    rating_count: int

    @property
    def summary(self) -> str:
        """The line under the name in a link preview."""
        offers = [f"{subject} {price}" for subject, price in self.prices.items()]
        return " · ".join([f"★ {self.rating}", *offers] if self.rating else offers)


def load_page_content(
    transaction: Transaction, teacher_id: str, language: Language
) -> PageContent | None:
    """Return None unless the page is on, its teacher is bookable and PUBLIC_URL is set."""
    page_url = build_page_url(transaction, teacher_id)
    row = transaction.session.exec(
        select(TeacherProfile, User)
        .join_from(TeacherProfile, User)
        .join_from(TeacherProfile, PublicPage)
        .where(TeacherProfile.user_id == teacher_id, IS_BOOKABLE)
    ).first()
    if row is None or page_url is None:
        return None

    profile, user = row
    settings = transaction.runtime.settings
    return PageContent(
        page_url=page_url,
        name=user.name,
        photo_url=settings.build_public_url(user.avatar_url) if user.avatar_url else None,
        bio=profile.bio,
        prices=format_prices(transaction, teacher_id, language),
        rating=format_rating(profile.rating_avg, language) if profile.rating_count > 0 else None,
        rating_count=profile.rating_count,
    )


def format_rating(rating: Decimal, language: Language) -> str:
    # Babel rounds a half to even, and the app rounds it up.
    rounded_rating = rating.quantize(Decimal("0.1"), ROUND_HALF_UP)
    return format_decimal(rounded_rating, "0.0", locale=language.value)


def format_prices(transaction: Transaction, teacher_id: str, language: Language) -> dict[str, str]:
    texts = load_templates(language)
    price_template = texts["teacher_page"]["hourly_price"]
    return {
        texts["subjects"][row.subject]: price_template.format(
            price=format_baht(row.price_per_hour_satang, language)
        )
        for row in list_subjects(transaction, teacher_id)
    }
