import ssl

import pytest
import trustme

from cartlight.services.mail import send_code_mail
from tests.support.factories import EMAIL
from tests.support.mailbox import run_smtp_server


@pytest.fixture
def certificate_authority():
    return trustme.CA()


@pytest.fixture
def tls_mailbox(app, certificate_authority, monkeypatch):
    context = ssl.create_default_context(ssl.Purpose.CLIENT_AUTH)
    certificate_authority.issue_cert("127.0.0.1").configure_cert(context)
    with run_smtp_server(tls_context=context, require_starttls=True) as mailbox, app.app_context():
        monkeypatch.setattr(app.extensions["mail"], "port", mailbox.port)
        monkeypatch.setattr(app.extensions["mail"], "use_tls", True)
        yield mailbox


@pytest.mark.parametrize(
    ("language", "expected_subject"),
    [("de", "{} ist dein Cartlight-Code"), ("en", "{} is your Cartlight code")],
)
def test_mail_is_in_the_requested_language(mailbox, request_code, language, expected_subject):
    code = request_code(language=language)

    [message] = mailbox.messages
    assert (message["To"], message["Subject"]) == (EMAIL, expected_subject.format(code))


def test_html_part_holds_the_code(mailbox, request_code):
    code = request_code()

    assert f">{code}<" in mailbox.messages[0].get_body("html").get_content()


def test_international_domain_keeps_its_sharp_s(mailbox, request_code):
    request_code("shopper@straße.example")

    assert mailbox.messages[0]["To"] == "shopper@xn--strae-oqa.example"


def test_mail_is_retried_after_a_temporary_failure(mailbox, request_code):
    mailbox.pending_failure_count = 2

    request_code()

    assert len(mailbox.messages) == 1


def test_mail_is_sent_over_tls_to_a_trusted_server(tls_mailbox, certificate_authority, monkeypatch):
    with certificate_authority.cert_pem.tempfile() as certificate_path:
        monkeypatch.setenv("SSL_CERT_FILE", certificate_path)
        send_code_mail(EMAIL, "123456", "en")

    assert tls_mailbox.get_latest_code() == "123456"


def test_mail_is_not_sent_to_a_server_with_an_untrusted_certificate(tls_mailbox):
    with pytest.raises(ssl.SSLCertVerificationError):
        send_code_mail(EMAIL, "123456", "en")
