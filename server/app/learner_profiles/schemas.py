from pydantic import Field

from app.learner_profiles.models import PROFILE_NAME_MAX_LENGTH, LearnerLevel
from app.schemas import ApiModel

MIN_BIRTH_YEAR = 1920


class LearnerProfileInput(ApiModel):
    name: str = Field(min_length=1, max_length=PROFILE_NAME_MAX_LENGTH, description="A nickname.")
    birth_year: int = Field(ge=MIN_BIRTH_YEAR, description="Gregorian, and not in the future.")
    level: LearnerLevel


class LearnerProfileItem(LearnerProfileInput):
    id: str
