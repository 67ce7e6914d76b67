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
    "users",
    "auth",
    "audit",
    "blocks",
    "addresses",
    "translation",
    "media",
    "teachers",
    "notifications",
    "applications",
    "availability",
    "ledger",
    "bookings",
    "payments",
    "wallet",
    "earnings",
    "reviews",
    "favourites",
    "search",
    "chat",
    "calls",
    "notes",
    "reports",
    "admin",
    "account",
    "system",
    "gateway",
]


def list_imported_packages(path: Path) -> Iterator[str]:
    for node in ast.walk(ast.parse(path.read_text(encoding="utf-8"))):
        if isinstance(node, ast.ImportFrom) and node.module and node.module.startswith("app."):
            yield node.module.split(".")[1]


def list_violations() -> Iterator[str]:
    for path in sorted(APP_DIRECTORY.glob("*/**/*.py")):
        package = path.relative_to(APP_DIRECTORY).parts[0]
        if package not in PACKAGE_LAYERS:
            yield f"{path}: {package=} is missing from PACKAGE_LAYERS"
            continue
        higher_packages = PACKAGE_LAYERS[PACKAGE_LAYERS.index(package) + 1 :]
        for imported_package in list_imported_packages(path):
            if imported_package in higher_packages:
                yield f"{path}: {package=} imports the higher layer {imported_package!r}"


if __name__ == "__main__":
    sys.exit("\n".join(list_violations()) or None)
