import datetime

from pydantic import Field

from app.bookings.schemas import BookingListItem
from app.notes.schemas import LessonNoteDetail
from app.schemas import ApiModel, CalendarDate


class TravelLeg(ApiModel):
    """The way between a lesson and its neighbour on the same day."""

    neighbour_start_at: datetime.datetime
    distance_km: int = Field(description="In a straight line, rounded.")
    gap_min: int = Field(description="From the end of one lesson to the start of the other.")
    is_tight: bool = Field(description="The gap is short for the distance.")


class Travel(ApiModel):
    from_previous: TravelLeg | None
    to_next: TravelLeg | None


class SeriesTravel(Travel):
    """The legs of the first date that has a tight one, or else of the first date."""

    tight_date_count: int


class ScheduledLesson(BookingListItem):
    travel: Travel


class AgendaRequest(ApiModel):
    booking: BookingListItem = Field(description="The first lesson of the request.")
    lesson_count: int
    free_lesson_count: int = Field(description="The lessons that an acceptance would book now.")
    taken_start_times: list[datetime.datetime] = Field(description="Of the other lessons.")
    overlaps_other_request: bool = Field(description="Accepting it takes a date of another one.")
    earning_satang: int = Field(description="The sum over the lessons of the request.")
    travel: SeriesTravel = Field(description="On the free dates.")


class AgendaProposal(ApiModel):
    booking: BookingListItem = Field(description="Its pendingReschedule awaits the teacher.")
    expires_at: datetime.datetime
    travel: SeriesTravel = Field(description="At the proposed times.")


class TeacherAgenda(ApiModel):
    requests: list[AgendaRequest] = Field(description="Nearest deadline first.")
    proposals: list[AgendaProposal] = Field(description="Nearest deadline first.")
    jobs: list[ScheduledLesson] = Field(description="Unfinished lessons, up to today's.")
    next_lesson: ScheduledLesson | None = Field(description="The first one after the jobs.")


class WeekQuery(ApiModel):
    from_date: CalendarDate = Field(description="The first of the seven days.")


class DayWindow(ApiModel):
    start_min: int
    end_min: int


class WeekDay(ApiModel):
    date: datetime.date
    working_windows: list[DayWindow] = Field(description="Without the blocked time.")
    blocked_windows: list[DayWindow]
    lessons: list[ScheduledLesson] = Field(description="Requested, booked and completed, by start.")


class TeacherWeek(ApiModel):
    days: list[WeekDay]


class LessonBrief(ApiModel):
    """What a teacher needs to know before a lesson."""

    travel: Travel
    last_note: LessonNoteDetail | None = Field(description="Of the same student's earlier lessons.")
