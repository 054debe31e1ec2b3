"""The pages that the app stores require. They are for browsers, so `openapi.json` omits them."""

from flask import Blueprint, Response, render_template, request

from cartlight.config import get_settings

LANGUAGES = ("en", "de")

blueprint = Blueprint("legal", __name__)


def select_language() -> str:
    requested_language = request.args.get("lang", "")
    if requested_language in LANGUAGES:
        return requested_language
    # `best_match` prefers an exact tag, and so would answer "de-AT, en;q=0.5" in English.
    accepted_languages = (
        tag.partition("-")[0].lower() for tag in request.accept_languages.values()
    )
    return next((language for language in accepted_languages if language in LANGUAGES), "en")


@blueprint.get("/legal/<any(privacy, terms, 'delete-account'):page>")
def get_legal_page(page: str) -> Response:
    language = select_language()
    html = render_template(
        f"legal/{language}/{page}.html", page=page, language=language, settings=get_settings()
    )
    headers = {
        "Content-Language": language,
        "Content-Security-Policy": "default-src 'self'",
        "Vary": "Accept-Language",
    }
    return Response(html, headers=headers)
