"""Fails when a package of the application imports a package of a higher layer."""

import ast
import sys
from collections.abc import Iterator
from pathlib import Path

APP_DIRECTORY = Path(__file__).parent.parent / "app"

# Lowest first. A package may import only the packages before it.
PACKAGE_LAYERS = [
    "integrations",
    "realtime",
    "rate_limits",
    "users",
    "blocks",
    "auth",
    "idempotency",
    "audit",
    "addresses",
    "learner_profiles",
    "translation",
    "media",
    "teachers",
    "notifications",
    "applications",
    "availability",
    "ledger",
    "bookings",
    "payments",
    "receipts",
    "wallet",
    "earnings",
    "statements",
    "recovery",
    "reviews",
    "favourites",
    "search",
    "chat",
    "contacts",
    "calls",
    "notes",
    "series",
    "students",
    "agenda",
    "time_off",
    "reports",
    "admin",
    "public_pages",
    "web",
    "account",
    "system",
    "gateway",
]


def list_imported_names(path: Path) -> Iterator[str]:
    """Yield the dotted name of everything that the file imports."""
    for node in ast.walk(ast.parse(path.read_text(encoding="utf-8"))):
        if isinstance(node, ast.Import):
            yield from (alias.name for alias in node.names)
        elif isinstance(node, ast.ImportFrom):
            yield from (f"{node.module}.{alias.name}" for alias in node.names)


def list_imported_packages(path: Path) -> list[str]:
    names = [name for name in list_imported_names(path) if name.startswith("app.")]
    return sorted({name.split(".")[1] for name in names})


def list_violations(app_directory: Path) -> Iterator[str]:
    for path in sorted(app_directory.glob("*/**/*.py")):
        package = path.relative_to(app_directory).parts[0]
        if package not in PACKAGE_LAYERS:
            yield f"{path}: {package=} is missing from PACKAGE_LAYERS"
            continue
        higher_packages = PACKAGE_LAYERS[PACKAGE_LAYERS.index(package) + 1 :]
        for imported_package in list_imported_packages(path):
            if imported_package in higher_packages:
                yield f"{path}: {package=} imports the higher layer {imported_package!r}"


if __name__ == "__main__":
    if violations := list(list_violations(APP_DIRECTORY)):
        sys.exit("\n".join(violations))
