"""The state that the steps of the seed share."""

from datetime import date, datetime, time, timedelta
from pathlib import Path

from app.addresses.schemas import SavedAddressInput
from app.clock import get_bangkok_date, get_bangkok_midnight
from app.media.models import MediaFile, MediaPurpose
from app.teachers.models import Subject, TeacherProfile, TeacherSubject
from app.transaction import Transaction
from app.users.models import User
from dev.seed.files import import_file

ASSET_DIRECTORY = Path(__file__).parent.parent / "assets"


class SeedContext:
    """The seed's one transaction, and the rows created so far by the key of their record."""

    def __init__(self, transaction: Transaction) -> None:
        self.transaction = transaction
        self.seed_time = transaction.now
        self.users: dict[str, User] = {}
        self.addresses: dict[str, tuple[SavedAddressInput, ...]] = {}
        self.profiles: dict[str, TeacherProfile] = {}
        self.subjects: dict[str, dict[Subject, TeacherSubject]] = {}

    def set_time(self, instant: datetime) -> None:
        """Backdate the service calls that follow. Nothing happens later than `seed_time`."""
        self.transaction.now = min(instant, self.seed_time)

    def get_date(self, day_offset: int) -> date:
        return get_bangkok_date(self.seed_time) + timedelta(days=day_offset)

    def get_instant(self, day_offset: int, bangkok_time: time) -> datetime:
        midnight = get_bangkok_midnight(self.get_date(day_offset))
        return midnight + timedelta(hours=bangkok_time.hour, minutes=bangkok_time.minute)

    def upload_asset(self, owner: User, purpose: MediaPurpose, asset_path: str) -> MediaFile:
        path = ASSET_DIRECTORY / asset_path
        with path.open("rb") as source:
            return import_file(self.transaction, owner.id, purpose, source, path.name)
