"""Converts an HTML body to text, and to HTML that is safe to display."""

import re
from copy import deepcopy
from html.parser import HTMLParser

import lxml.html
import nh3
from inscriptis.css_profiles import CSS_PROFILES
from inscriptis.html_engine import Inscriptis
from inscriptis.model.config import ParserConfig
from lxml.html import HtmlElement

from tranche.inbox.parsing.charsets import remove_unstorable_characters

MAX_HTML_LENGTH = 1_000_000
REMOTE_SOURCE_ATTRIBUTE = "data-remote-src"
TEXT_CONFIG = ParserConfig(css=CSS_PROFILES["strict"])
INVISIBLE_TAGS = {"script", "style", "title", "template", "svg", "iframe", "object", "select"}
HIDDEN_STYLE = re.compile(r"display\s*:\s*none", re.I)
INDENT_STYLE = re.compile(r"border\s*:\s*none", re.I)
DOCUMENT_TAG = re.compile(r"</?(html|head|body)\b[^<>]*>|<\?xml[^<>]*>", re.I)
XML_CONTROL_CHARACTERS = re.compile("[\x00-\x08\x0b\x0c\x0e-\x1f\ufffe\uffff]")
TABLE_TAGS = ("table", "thead", "tbody", "tfoot", "tr", "td", "th")
FORMATTING_TAGS = {
    *TABLE_TAGS,
    *("a", "img", "b", "strong", "i", "em", "u", "s", "del", "sub", "sup", "ul", "ol", "li"),
    *("h1", "h2", "h3", "h4", "h5", "h6", "blockquote", "pre", "code", "hr"),
}
FORMATTING_PATTERN = re.compile(rf"<({'|'.join(sorted(FORMATTING_TAGS))})[ >]")
# No style attribute is allowed: it can load images, hide text and defeat the dark theme.
SANITIZER = nh3.Cleaner(
    tags={*FORMATTING_TAGS, "p", "div", "br"},
    clean_content_tags=INVISIBLE_TAGS,
    attributes={
        "*": set(),
        "a": {"href"},
        "img": {"alt", "width", "height", REMOTE_SOURCE_ATTRIBUTE},
        "ol": {"start"},
        "td": {"colspan", "rowspan"},
        "th": {"colspan", "rowspan"},
    },
    url_schemes={"http", "https", "mailto", "tel"},
    url_relative="deny",
)


def parse_html(html: str) -> HtmlElement | None:
    """Return the visible content, or None if `html` is too long or too deeply nested.

    `html` may be several documents, one after another.
    """
    if len(html) > MAX_HTML_LENGTH:
        return None
    content = XML_CONTROL_CHARACTERS.sub("", DOCUMENT_TAG.sub("", html))
    parser = lxml.html.HTMLParser(remove_comments=True, remove_pis=True)
    root = lxml.html.document_fromstring(f"<html><body>{content}", parser=parser)[0]
    if parser.error_log.filter_from_fatals():
        return None
    for element in list(root.iterdescendants()):
        style = element.get("style", "")
        if element.tag in INVISIBLE_TAGS or HIDDEN_STYLE.search(style):
            element.clear(keep_tail=True)
            element.tag = "span"
        elif element.tag == "blockquote" and INDENT_STYLE.search(style):
            element.tag = "div"
        elif element.tag == "strike":
            element.tag = "s"
        elif element.tag == "table" and is_layout_table(element):
            flatten_table(element)
    return root


def is_layout_table(table: HtmlElement) -> bool:
    return (
        table.get("role") == "presentation"
        or table.find(".//table") is not None
        or table.find(".//img") is not None
        or all(len(row) <= 1 for row in table.iter("tr"))
    )


def flatten_table(element: HtmlElement) -> None:
    element.tag = "div"
    for child in element:
        if child.tag in TABLE_TAGS and child.tag != "table":
            flatten_table(child)


def extract_text(element: HtmlElement) -> str:
    text = remove_unstorable_characters(Inscriptis(element, TEXT_CONFIG).get_text())
    lines = (line.rstrip() for line in text.replace("\xa0", " ").split("\n"))
    return re.sub(r"\n{3,}", "\n\n", "\n".join(lines)).strip()


def convert_tree_to_text(root: HtmlElement) -> str:
    """Prefix the lines of each blockquote with ">", as a plain-text body has them."""
    root = deepcopy(root)
    for quote in root.xpath(".//blockquote[not(ancestor::blockquote)]"):
        lines = XML_CONTROL_CHARACTERS.sub("", extract_text(quote)).split("\n")
        quote.clear(keep_tail=True)
        quote.tag = "pre"
        quote.text = "\n".join(f"> {line}" for line in lines)
    return extract_text(root)


class FlatTextParser(HTMLParser):
    """Builds no tree, so its time does not depend on how deeply the tags nest."""

    def __init__(self) -> None:
        super().__init__()
        self.chunks: list[str] = []
        self.is_visible = True

    def handle_starttag(self, tag: str, attrs: object) -> None:
        self.is_visible = tag not in ("script", "style", "title")
        if tag in ("p", "div", "br", "tr", "td", "li"):
            self.chunks.append("\n")

    def handle_endtag(self, tag: str) -> None:
        self.is_visible = True

    def handle_data(self, data: str) -> None:
        if self.is_visible:
            self.chunks.append(data.replace("\n", " "))


def convert_html_to_text(html: str) -> str:
    root = parse_html(html)
    if root is not None:
        return convert_tree_to_text(root)
    parser = FlatTextParser()
    parser.feed(html)
    parser.close()
    lines = (" ".join(line.split()) for line in "".join(parser.chunks).split("\n"))
    return "\n".join(filter(None, lines))


def count_letters(text: str | None) -> int:
    return sum(map(str.isalpha, text or ""))


def truncate_tree(element: HtmlElement, letter_count: int) -> int:
    """Remove the text node that exceeds `letter_count` letters, and all that follows it.

    Return the letters that remain to be kept, which is negative after the cut. Only letters
    count, because the text rendering adds bullets, numbers and padding.
    """
    letter_count -= count_letters(element.text)
    if letter_count < 0:
        element.text = None
    for child in list(element):
        if letter_count < 0:
            element.remove(child)
            continue
        letter_count = truncate_tree(child, letter_count)
        letter_count -= count_letters(child.tail)
        if letter_count < 0:
            child.tail = None
            if len(child) == 0 and not child.text and child.tag != "img":
                element.remove(child)
    return letter_count


def keep_leading_text(root: HtmlElement, text: str) -> bool:
    """Cut `root` after `text`. Return False if the end of `text` is inside a text node."""
    truncate_tree(root, count_letters(text))
    return count_letters(root.text_content()) == count_letters(text)


def block_images(root: HtmlElement) -> None:
    """Move remote sources to an inert attribute, and drop tracking pixels and other images."""
    for image in list(root.iter("img")):
        source = image.get("src", "").strip()
        is_pixel = {image.get("width"), image.get("height")} & {"0", "1"}
        if re.fullmatch(r"https?://[!-~]+", source, re.I) and not is_pixel:
            image.set(REMOTE_SOURCE_ATTRIBUTE, source)
        else:
            image.clear(keep_tail=True)
            image.tag = "span"


def sanitize_tree(root: HtmlElement) -> str | None:
    """Return None when the result has no formatting, and plain text shows it as well."""
    block_images(root)
    html = SANITIZER.clean(lxml.html.tostring(root, encoding="unicode"))
    html = re.sub(r"<p>(\s|&nbsp;|<br>)*</p>", "", html).strip()
    return html if FORMATTING_PATTERN.search(html) else None
