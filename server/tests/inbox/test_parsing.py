import base64
import re
from contextlib import suppress

import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from tests.support.mail import PDF, build_email, build_multipart, build_nested, build_report
from tranche.inbox.parsing.message import parse_message
from tranche.inbox.parsing.mime import MessageLimitError


def parse_email(*args, **fields):
    return parse_message(bytes(build_email(*args, **fields)))


def list_file_names(parsed):
    return [attachment.name for attachment in parsed.attachments]


@pytest.mark.parametrize(
    ("label", "codec", "text"),
    [
        ("ks_c_5601-1987", "cp949", "안녕하세요"),
        ("x-gbk", "gbk", "银行对账单"),
        ("Shift_JIS", "cp932", "請求書①"),
        ("x-unknown", "utf-8", "Envoyé"),
        ("us-ascii", "utf-8", "José’s"),
        ("iso-8859-1", "cp1252", "José’s"),
        ("", "cp1252", "The café’s statements"),
        ("base64", "utf-8", "Not a charset"),
    ],
)
def test_a_body_is_decoded_despite_an_unusual_or_wrong_charset_label(label, codec, text):
    raw = f'Content-Type: text/plain; charset="{label}"\n\n'.encode() + text.encode(codec)

    assert parse_message(raw).body == text


def test_a_character_split_between_two_encoded_words_is_rejoined():
    raw = b"Subject: Re: =?utf-8?q?Jos=C3?=\r\n =?utf-8?q?=A9?= stips\r\n\r\n"

    assert parse_message(raw).subject == "Re: José stips"


@pytest.mark.parametrize(
    ("header", "name", "address"),
    [
        ('"Nair, Priya" <priya@a.example>', "Nair, Priya", "priya@a.example"),
        ("Nair, Priya <priya@a.example>", "Nair, Priya", "priya@a.example"),
        ("priya@a.example (Priya Nair)", "Priya Nair", "priya@a.example"),
        ("Zoë <zoë@büro.example>", "Zoë", "zoë@büro.example"),
        ("dana@funder.example <other@a.example>", "dana@funder.example", "other@a.example"),
        ("MAILER-DAEMON <>", "MAILER-DAEMON", ""),
    ],
)
def test_the_sender_is_read_from_each_form_of_the_from_header(header, name, address):
    sender = parse_message(f"From: {header}\n\nText".encode()).sender

    assert (sender.name, sender.address) == (name, address)


@pytest.mark.parametrize("value", ["", "yesterday", "Fri, 31 Dec 9999 23:59:59 -1400"])
def test_an_unusable_date_is_absent(value):
    assert parse_message(f"Date: {value}\n\nText".encode()).date is None


def test_soft_line_breaks_of_flowed_text_are_joined():
    raw = b"Content-Type: text/plain; format=flowed\r\n\r\nCan we \r\nclose today?\r\nPriya"

    assert parse_message(raw).body == "Can we close today?\nPriya"


@pytest.mark.parametrize(
    ("parameter", "expected_name"),
    [
        ("filename=June statement.pdf", "June statement.pdf"),
        ("filename*=iso-8859-1''Taquer%EDa.pdf", "Taquería.pdf"),
        ('filename="=?utf-8?b?Sm9zw6kucGRm?="', "José.pdf"),
        ('filename="Zoë.pdf"', "Zoë.pdf"),
        ('filename="../../etc/June.pdf"', "June.pdf"),
        ("size=1", "attachment.pdf"),
    ],
)
def test_a_file_name_is_decoded_and_has_no_directory(parameter, expected_name):
    raw = f"Content-Type: application/pdf\nContent-Disposition: attachment; {parameter}\n\n%PDF-"

    assert list_file_names(parse_message(raw.encode())) == [expected_name]


def test_an_inline_pdf_in_the_html_alternative_is_an_attachment():
    message = build_email("Text", html="<b>Before</b>")
    message.get_payload(1).add_attachment(
        PDF, "application", "pdf", filename="June.pdf", disposition="inline"
    )

    [attachment] = parse_message(bytes(message)).attachments

    assert (attachment.content, attachment.is_inline) == (PDF, False)


def test_an_image_that_the_html_embeds_is_inline():
    message = build_email("Text", html='<img src="cid:logo">')
    message.get_payload(1).add_related(b"image", "image", "png", cid="<logo>", filename="logo.png")

    assert [file.is_inline for file in parse_message(bytes(message)).attachments] == [True]


def test_a_forwarded_message_and_the_files_inside_it_are_attachments():
    message = build_email("See below")
    message.add_attachment(build_email(files={"June.pdf": PDF}), filename="Original.eml")

    assert list_file_names(parse_message(bytes(message))) == ["Original.eml", "June.pdf"]


@pytest.mark.parametrize("content_type", ["message/rfc822", "application/octet-stream"])
def test_files_inside_a_base64_encoded_message_are_found(content_type):
    encoded = base64.encodebytes(bytes(build_email(files={"June.pdf": PDF})))
    headers = f"Content-Type: {content_type}; name=a.eml\nContent-Transfer-Encoding: base64\n\n"

    assert parse_message(headers.encode() + encoded).attachments[1].content == PDF


def test_a_pdf_labelled_as_binary_data_gets_its_content_type():
    raw = b"Content-Type: application/octet-stream; name=scan\n\n" + PDF

    assert parse_message(raw).attachments[0].content_type == "application/pdf"


@pytest.mark.parametrize(
    ("headers", "expected_kind"),
    [
        ({"auto_submitted": "auto-replied"}, "auto_reply"),
        ({"subject": "Automatic reply: Stips"}, "auto_reply"),
        ({"auto_submitted": "auto-generated"}, "regular"),
        ({"x_auto_response_suppress": "All"}, "regular"),
        ({"subject": "Out of office next week, can we close now?"}, "regular"),
        ({"sender": "postmaster@a.example", "subject": "Undeliverable: Stips"}, "bounce"),
        ({"sender": "postmaster@a.example"}, "regular"),
    ],
)
def test_the_kind_follows_the_headers(headers, expected_kind):
    assert parse_email(**headers).kind == expected_kind


def test_a_bounce_names_the_original_message_and_the_failed_recipient():
    parsed = parse_message(build_report("failed", "<reply@funder.example>", "Tom@a.example"))

    assert parsed.reference_ids == ["<reply@funder.example>"]
    assert parsed.failed_addresses == ["tom@a.example"]


def test_a_message_at_the_limits_is_parsed():
    assert parse_message(build_multipart(500)).body.count("Text") == 500
    assert parse_message(build_nested(20)).body == "Text"


MIME_FRAGMENTS = st.sampled_from(
    [
        *(b"\n", b"\r\n", b"\n\n", b"\n--b\n", b"\n--b--\n", b"\x00", b"\xff\xfe", b'"', b";"),
        *(b"\nFrom: ", b"\nTo: ", b"\nSubject: ", b"\nDate: ", b"\nReferences: ", b"<a@b>", b"("),
        *(b"=?utf-8?b?", b"=?utf-7?q?+2AA-?=", b"?=", b"MAILER-DAEMON", b"\nAction: failed\n"),
        *(b"; name*=utf-8''%ff", b"; name*0=a; name*=b", b"; charset*=x''y", b"; charset=utf-16"),
        b"\nContent-Type: multipart/mixed; boundary=b",
        b"\nContent-Type: multipart/alternative; boundary=b",
        b"\nContent-Type: message/rfc822",
        b"\nContent-Type: message/delivery-status",
        b"\nContent-Type: text/html",
        b"\nContent-Transfer-Encoding: base64",
        b"\nContent-Transfer-Encoding: quoted-printable",
        b"\nContent-Transfer-Encoding: x-uuencode",
    ]
)
HTML_FRAGMENTS = st.sampled_from(
    [
        *("<blockquote>", "</blockquote>", "<table>", "<tr>", "<td>", "</table>", "<ol start=x>"),
        *("<li value=y>", "<pre>", "<br>", "<!--", "<frameset>", "<o:p>", "&#1;", "&#xD800;"),
        *("<script>", "<img src=http://a.example/i>", "<a href=javascript:x onclick=y>"),
        *('<p style="margin-top:1e99em;padding-left:x">', "On 1 Jan 2027, a@b wrote:", "<svg>"),
    ]
)


@settings(max_examples=300)
@given(st.lists(MIME_FRAGMENTS | st.binary(max_size=8), min_size=5, max_size=40).map(b"".join))
def test_malformed_mime_gives_text_that_postgresql_can_store(raw):
    with suppress(MessageLimitError):
        parsed = parse_message(raw)
        texts = [parsed.subject, parsed.sender.name, parsed.body, *list_file_names(parsed)]

        assert b"\0" not in "".join(texts).encode()


@settings(max_examples=200)
@given(st.lists(HTML_FRAGMENTS | st.text(max_size=5), min_size=3, max_size=30).map("".join))
def test_malformed_html_gives_no_active_content(html):
    parsed = parse_message(b"Content-Type: text/html; charset=utf-8\n\n" + html.encode())

    assert not re.search(r"<script|<[^>]* (src|style|onclick)=|href=\"java", parsed.html or "")
