import smtplib
import ssl
from datetime import timedelta

from email_validator import validate_email
from flask import current_app, render_template
from flask_mail import Connection, Message

from cartlight.config import get_settings
from cartlight.schemas.base import Language
from cartlight.services.auth.codes import CODE_LIFETIME

SMTP_TIMEOUT_SECONDS = 15

CODE_MAIL_TEXTS: dict[Language, dict[str, str]] = {
    "de": {
        "subject": "{code} ist dein Cartlight-Code",
        "heading": "Dein Code",
        "instruction": "Gib diesen Code in der App ein, um deine E-Mail-Adresse zu bestätigen.",
        "validity": "Er gilt {minutes} Minuten und nur einmal. Gib ihn niemandem weiter.",
        "unrequested": "Du hast keinen Code angefordert? Dann kannst du diese E-Mail ignorieren.",
    },
    "en": {
        "subject": "{code} is your Cartlight code",
        "heading": "Your code",
        "instruction": "Enter this code in the app to confirm your email address.",
        "validity": "It works once, within {minutes} minutes. Do not share it with anyone.",
        "unrequested": "If you did not ask for a code, you can ignore this email.",
    },
}


class VerifyingConnection(Connection):
    """Flask-Mail's own connection accepts any certificate and has no timeout."""

    def configure_host(self) -> smtplib.SMTP:
        host = smtplib.SMTP(self.mail.server, self.mail.port, timeout=SMTP_TIMEOUT_SECONDS)
        if self.mail.use_tls:
            host.starttls(context=ssl.create_default_context())
        if self.mail.username and self.mail.password:
            host.login(self.mail.username, self.mail.password)
        return host


def send_code_mail(email: str, code: str, language: Language) -> None:
    minutes = CODE_LIFETIME // timedelta(minutes=1)
    texts = {
        key: text.format(code=code, minutes=minutes)
        for key, text in CODE_MAIL_TEXTS[language].items()
    }
    context = {"code": code, "language": language, "texts": texts, "settings": get_settings()}
    message = Message(
        texts["subject"],
        # Flask-Mail would encode the domain with IDNA 2003, which turns "ß" into "ss".
        recipients=[str(validate_email(email, test_environment=True).ascii_email)],
        body=render_template("mail/code.txt", **context),
        html=render_template("mail/code.html", **context),
    )
    with VerifyingConnection(current_app.extensions["mail"]) as connection:
        connection.send(message)
