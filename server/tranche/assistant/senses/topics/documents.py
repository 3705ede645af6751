"""Settles words about a deal's documents."""

from tranche.assistant.language.rules import Rule

THREAD = "THREADS|NEEDS_REPLY|IS_UNREAD|IS_UNLINKED"

RULES = (
    Rule(
        "NOT [document_kind=contract]",
        "status=contracts_out,funded,closed",
        unless="@merchant|DOCUMENTS|~file",
    ),
    Rule("[contract|contracts]", "status=contracts_out", unless="@merchant|DOCUMENTS|~file"),
    Rule("[application|app|applications|apps +DOCUMENTS&!PLURAL]", "document_kind=application"),
    Rule("[DOCUMENTS]", "", when="status=contracts_out", unless="@merchant, NOT DOCUMENTS"),
    Rule("[attachment|attachments]", "HAS_ATTACHMENTS", when=THREAD),
    Rule("[STATEMENTS|DOCUMENTS missing]", "NOT $1"),
    Rule("[type|types]", "UNKNOWN", unless="DOCUMENTS"),
    Rule("[STATEMENTS]", "document_kind=statement", when="DOCUMENTS"),
    Rule("document_kind= [uploaded]", "", when="DEALS|SUBMISSIONS", unless="PERIOD|WHO|WHEN"),
    Rule(
        "[STATEMENTS] +on +file",
        "document_kind=statement",
        when="@merchant",
        unless="COUNT|BANK_FIGURE|~months",
    ),
    Rule("NOT an|the [application|app]", "document_kind=application"),
    Rule("an|the [application|app]", "document_kind=application", when="DOCUMENTS"),
)
