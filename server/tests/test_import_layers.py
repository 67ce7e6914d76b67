import pytest

from scripts.check_imports import list_violations


def write_module(app_directory, package, source):
    path = app_directory / package / "service.py"
    path.parent.mkdir()
    path.write_text(source)
    return path


@pytest.mark.parametrize(
    "source",
    ["from app.chat.models import Message", "from app import chat", "import app.chat.models"],
)
def test_import_of_a_higher_layer_is_reported(tmp_path, source):
    path = write_module(tmp_path, "users", source)

    violations = list(list_violations(tmp_path))

    assert violations == [f"{path}: package='users' imports the higher layer 'chat'"]


def test_import_of_a_lower_layer_is_accepted(tmp_path):
    write_module(tmp_path, "chat", "from app.users.models import User")

    assert list(list_violations(tmp_path)) == []
