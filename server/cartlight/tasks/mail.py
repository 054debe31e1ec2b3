from celery import shared_task

from cartlight.schemas.base import Language
from cartlight.services import mail
from cartlight.services.auth.codes import CODE_LIFETIME


# `smtplib.SMTPException` is an `OSError`.
@shared_task(autoretry_for=(OSError,), retry_backoff=2, retry_backoff_max=120, max_retries=8)
def send_code_mail(email: str, code: str, language: Language) -> None:
    mail.send_code_mail(email, code, language)


def enqueue_code_mail(email: str, code: str, language: Language) -> None:
    # `argsrepr` replaces the arguments in logs and monitoring events.
    send_code_mail.apply_async(  # type: ignore[call-arg]
        (email, code, language), argsrepr="(redacted)", expires=CODE_LIFETIME.total_seconds()
    )
