"""Finds the source's translatable messages and their translations without GNU gettext."""

import ast
import gettext
from typing import NamedTuple

from django.conf import settings

SOURCE_PACKAGES = ("config", "shiftpin")


class Message(NamedTuple):
    text: str
    context: str | None = None


class MissingTranslations(gettext.NullTranslations):
    """A fallback that returns None, since a translation may equal its source text."""

    def gettext(self, message):
        return None

    def pgettext(self, context, message):
        return None


def parse_message(call):
    match call:
        case ast.Call(func=ast.Name("_" | "gettext" | "gettext_lazy"), args=[text]):
            return Message(ast.literal_eval(text))
        case ast.Call(func=ast.Name("ngettext" | "ngettext_lazy"), args=[singular, *_]):
            return Message(ast.literal_eval(singular))
        case ast.Call(func=ast.Name("pgettext" | "pgettext_lazy"), args=[context, text]):
            return Message(ast.literal_eval(text), ast.literal_eval(context))
    return None


def find_marked_messages():
    return {
        message
        for package in SOURCE_PACKAGES
        for path in (settings.SERVER_DIRECTORY / package).rglob("*.py")
        if path.parent.name != "tests"
        for node in ast.walk(ast.parse(path.read_bytes()))
        if (message := parse_message(node))
    }


def read_translations(language):
    """Map each marked message to its text in the .mo file of `language`, or to None."""
    path = settings.SERVER_DIRECTORY / "locale" / language / "LC_MESSAGES" / "django.mo"
    with path.open("rb") as file:
        catalogue = gettext.GNUTranslations(file)
    catalogue.add_fallback(MissingTranslations())
    return {
        message: catalogue.pgettext(message.context, message.text)
        if message.context
        else catalogue.gettext(message.text)
        for message in find_marked_messages()
    }
