import pytest

from tests.support.mail import build_email
from tranche.inbox.parsing.message import parse_message
from tranche.inbox.parsing.quotations import remove_quoted_lines, split_quoted_history

ATTRIBUTION = "On Mon, Jan 4, 2027 at 9:28 AM Dana <dana@funder.example> wrote:"
OUTLOOK_HEADERS = "From: Dana\nSent: Monday, January 4, 2027 9:28 AM\nTo: Priya\nSubject: Offer"


def parse_html(html, text=None, **headers):
    return parse_message(bytes(build_email(text, html=html, **headers)))


@pytest.mark.parametrize(
    "history",
    [
        f"{ATTRIBUTION}\n\n> We can do it.\n>\n> Dana",
        "On Mon, Jan 4, 2027 at 9:28 AM Dana <\ndana@funder.example> wrote:\n> We can do it.",
        "Am 04.01.2027 um 09:28 schrieb Dana:\n> We can do it.",
        "4.1.2027 9:28 Dana <\ndana@funder.example> kirjoitti:\n> We can do it.",
        f"{ATTRIBUTION}\n> We can do it.\n\n-- \nPriya",
        f"-----Original Message-----\n{OUTLOOK_HEADERS}\n\nWe can do it.",
        f"{'_' * 32}\n{OUTLOOK_HEADERS}\n\n{ATTRIBUTION}\n> Earlier",
    ],
)
def test_a_trailing_quotation_is_split_off(history):
    split = split_quoted_history(f"On Friday he signs.\n{history}")

    assert (split.new_text, split.quoted_text) == ("On Friday he signs.", history)


@pytest.mark.parametrize(
    "text",
    [
        f"{ATTRIBUTION}\n> Any other positions?\nNone.\n> Any liens?\nOne, paid off.",
        f"{ATTRIBUTION}\n> Only a quotation",
        f"See below.\n\n---------- Forwarded message ---------\n{OUTLOOK_HEADERS}\n\nStatements",
        "See below.\n\nBegin forwarded message:\n\n> From: Merchant\n> Statements",
        "They need:\n> 600 credit score",
        "Transfer details\nFrom: operating account\nTo: payroll",
    ],
)
def test_text_without_a_trailing_history_stays_whole(text):
    assert split_quoted_history(text).new_text == text


def test_answers_between_quoted_lines_stay_visible_above_a_trailing_quotation():
    split = split_quoted_history("> Any liens?\nNone.\n> Thanks,\n> Dana")

    assert split.new_text == "> Any liens?\nNone."


def test_the_preview_of_a_reply_below_its_quotation_is_the_reply():
    assert remove_quoted_lines(f"{ATTRIBUTION}\n> Any liens?\nNone.") == "None."


def test_scripts_and_remote_images_in_html_do_nothing():
    parsed = parse_html(
        '<link rel="stylesheet" href="https://t.example/a.css"><style>b{color:red}</style>'
        '<b onclick="run()" style="background:url(https://t.example/b)">Hi</b>'
        '<script>run()</script><iframe src="https://t.example"></iframe>'
        '<a href="javascript:run()">link</a><img src="https://t.example/c.png" onerror="run()">'
    )

    assert parsed.html == (
        '<b>Hi</b><a rel="noopener noreferrer">link</a>'
        '<img data-remote-src="https://t.example/c.png">'
    )


def test_a_tracking_pixel_is_removed():
    assert parse_html('<b>Hi</b><img src="https://t.example/p" width="1">').html == "<b>Hi</b>"


def test_hidden_text_is_left_out():
    assert parse_html('<div style="display: none">Preheader</div><p>Hi</p>').body == "Hi"


def test_html_is_cut_at_its_quotation():
    parsed = parse_html(
        "<ol><li>Factor <b>1.32</b></li></ol>"
        "<div>On Jan 4, 2027, Dana wrote:<blockquote>We can do it.</blockquote></div>"
    )

    assert parsed.html == "<ol><li>Factor <b>1.32</b></li></ol>"
    assert parsed.quoted_text == "On Jan 4, 2027, Dana wrote:\n> We can do it."


def test_a_forward_keeps_its_quotation_visible():
    parsed = parse_message(bytes(build_email(f"FYI\n\n{OUTLOOK_HEADERS}", subject="FW: Offer")))

    assert parsed.quoted_text is None


def test_a_data_table_is_kept_and_the_layout_table_around_it_is_not():
    data_table = "<table><tbody><tr><td>June</td><td>$9</td></tr></tbody></table>"

    html = parse_html(f"<table><tr><td>{data_table}</td></tr></table>").html

    assert html == f"<div><div><div>{data_table}</div></div></div>"


def test_html_without_formatting_is_shown_as_text():
    parsed = parse_html("<div>Hello<br>Priya</div>", "Hello\nPriya")

    assert (parsed.html, parsed.new_text) == (None, "Hello\nPriya")


def test_a_plain_alternative_that_is_a_stub_gives_way_to_the_html():
    content = "The merchant signed this morning and wants the wire today."

    assert parse_html(f"<p>{content}</p>", "View as HTML").new_text == content


def test_html_that_is_too_deeply_nested_for_a_tree_keeps_all_its_text():
    parsed = parse_html("<div><font>Line" * 400 + "<script>run()</script><p>Last line")

    assert parsed.new_text == "Line\n" * 400 + "Last line"
