"""Compares the error codes in the server's source with the app's translations."""

import ast
import json
from pathlib import Path

import pytest

from lampstand.territories.geometry import Rejection

ROOT_DIRECTORY = Path(__file__).parents[3]
LOCALE_DIRECTORIES = sorted(path for path in (ROOT_DIRECTORY / "src/i18n/locales").iterdir() if path.is_dir())


def is_error_call(node):
    """Match a constructor such as `ApiError(409, "conflict", ...)`, whose second argument is the code."""
    return (
        isinstance(node, ast.Call)
        and ast.unparse(node.func).endswith(("Error", "super().__init__"))
        and len(node.args) >= 2
        and all(isinstance(argument, ast.Constant) for argument in node.args[:2])
        and isinstance(node.args[0].value, int)
    )


def list_error_codes():
    modules = [ast.parse(path.read_text()) for path in (ROOT_DIRECTORY / "server/lampstand").rglob("*.py")]
    literal_codes = {
        node.args[1].value for module in modules for node in ast.walk(module) if is_error_call(node)
    }
    return literal_codes | set(Rejection)


def list_translated_codes(locale_directory):
    sections = [json.loads(path.read_text()) for path in locale_directory.glob("*.json")]
    return {key.removesuffix("_other") for section in sections for key in section.get("errors", {})}


def test_codes_are_found_in_direct_calls_and_in_subclasses():
    assert {"conflict", "not_found", "update_required"} <= list_error_codes()


@pytest.mark.parametrize("locale_directory", LOCALE_DIRECTORIES, ids=lambda path: path.name)
def test_every_error_code_has_a_translation(locale_directory):
    assert list_error_codes() - list_translated_codes(locale_directory) == set()
