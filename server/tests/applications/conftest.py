import pytest

from tests.applications.helpers import submit_application
from tests.helpers import read_json


@pytest.fixture
def application(client, learner):
    """The pending application of `learner`, with an ID document and then a certificate."""
    return read_json(submit_application(client, learner))


@pytest.fixture
def applicant(learner, application):
    return learner
